import { formatDecimal } from '../../../utils/formatNumber';
import { formatDuration } from '../../../utils/formatTime';

/** Most statements take under a millisecond, which `formatDuration` would round to 0. */
export function formatStatementTime(durationMs: number): string {
  return durationMs < 10 ? `${formatDecimal(durationMs, 2)} ms` : formatDuration(durationMs);
}
