import { useEffect, useReducer } from 'react';
import { Text } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { formatRelativeTime } from '../../utils/formatTime';

interface RelativeTimeProps {
  timeMs: number;
  /** Text before the time, such as "updated ". */
  prefix?: string;
}

/** Self-updating "12 s ago". Nest it in an AppText, whose style it inherits and which does not re-render. */
export function RelativeTime({ timeMs, prefix = '' }: RelativeTimeProps) {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const intervalMs = Date.now() - timeMs < MINUTE_MS ? SECOND_MS : MINUTE_MS / 2;

  useEffect(() => {
    const timer = setInterval(rerender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return <Text>{prefix + formatRelativeTime(timeMs)}</Text>;
}
