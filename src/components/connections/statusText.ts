import type { ConnectionProblem } from '../../hooks/useConnectionProblem';
import type { Tone } from '../../theme/colors';

export interface StatusText {
  label: string;
  tone: Tone;
}

export const STATUS_TEXT: Record<ConnectionProblem | 'ok', StatusText> = {
  ok: { label: 'Healthy', tone: 'accent' },
  offline: { label: 'Offline', tone: 'warning' },
  rateLimited: { label: 'Rate limited', tone: 'warning' },
  unauthorized: { label: 'Needs a new token', tone: 'danger' },
  unreachable: { label: 'Unreachable', tone: 'warning' },
  paused: { label: 'Paused', tone: 'warning' },
  starting: { label: 'Starting', tone: 'blue' },
  removed: { label: 'Removed', tone: 'danger' },
};
