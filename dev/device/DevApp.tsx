import { App } from '@dingdot/frontend/App';
import { routeContext } from '@dingdot/frontend/routeContext';
import type { Services } from '@dingdot/frontend/services/ports';

import type { FakeServices } from '../fakes/fakeServices';
import { PushBanner } from './PushBanner';

interface DevAppProps {
  services: Services & Pick<FakeServices, 'notificationService'>;
}

export function DevApp({ services }: DevAppProps) {
  return (
    <>
      <App services={services} routeContext={routeContext} />
      <PushBanner notificationService={services.notificationService} />
    </>
  );
}
