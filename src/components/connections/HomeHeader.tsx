import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { useActiveConnection } from '../../hooks/useConnections';
import { RelativeTime } from '../common/RelativeTime';
import { STATUS_TEXT, type StatusText } from './statusText';
import { SwitcherHeader } from './SwitcherHeader';

const MIN_FULL_LINE_WIDTH = 375;
const NO_DATA_STATUS: StatusText = { label: 'No data yet', tone: 'secondaryText' };

interface HomeHeaderProps {
  /** Epoch milliseconds of the data on screen, or null before the first refresh. */
  updatedAt: number | null;
  actions?: ReactNode;
}

/** The active project's label above its status and the age of its data. */
export function HomeHeader({ updatedAt, actions }: HomeHeaderProps) {
  const { label } = useActiveConnection();
  const problem = useConnectionProblem();
  const status = problem === null && updatedAt === null ? NO_DATA_STATUS : STATUS_TEXT[problem ?? 'ok'];
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_LINE_WIDTH;
  // The age of the data matters most here, and a problem is named by the banner below.
  const prefix = problem || isNarrow ? 'Updated ' : `${status.label} · updated `;
  const statusLine = updatedAt === null ? status.label : <RelativeTime prefix={prefix} timeMs={updatedAt} />;
  return (
    <SwitcherHeader
      title={label}
      status={status}
      statusLine={statusLine}
      chevronLine="title"
      actions={actions}
    />
  );
}
