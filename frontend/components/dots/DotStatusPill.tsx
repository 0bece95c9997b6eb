import type { Dot } from '../../domain/dots';
import { StatusPill, type StatusPillProps } from '../ui/StatusPill';

const STATUS_PILLS: Record<Dot['status'], StatusPillProps> = {
  active: { tone: 'success', icon: 'checkmark-circle', label: 'Active' },
  paused: { tone: 'warning', icon: 'pause-circle', label: 'Paused' },
  needsCode: { tone: 'danger', icon: 'alert-circle', label: 'Needs a new code' },
};

export function DotStatusPill({ status }: Pick<Dot, 'status'>) {
  return <StatusPill {...STATUS_PILLS[status]} />;
}
