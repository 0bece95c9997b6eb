import { registerRootComponent } from 'expo';

import { App } from './App';
import { routeContext } from './routeContext';
import { createServices } from './services/adapters/createServices';

const services = createServices();

registerRootComponent(() => <App services={services} routeContext={routeContext} />);
