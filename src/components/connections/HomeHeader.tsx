import type { ReactNode } from 'react';
import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { useActiveConnection } from '../../hooks/useConnections';
import { RelativeTime } from '../common/RelativeTime';
import { STATUS_TEXT } from './statusText';
import { SwitcherHeader } from './SwitcherHeader';

interface HomeHeaderProps {
  /** Epoch milliseconds of the data on screen, or null before the first refresh. */
  updatedAt: number | null;
  actions?: ReactNode;
}

/** The active project's label above its status and the age of its data. */
export function HomeHeader({ updatedAt, actions }: HomeHeaderProps) {
  const { label } = useActiveConnection();
  const problem = useConnectionProblem();
  const status = STATUS_TEXT[problem ?? 'ok'];
  // A problem is named by the banner below, which leaves this line to the age of the data.
  const prefix = problem ? 'Updated ' : `${status.label} · updated `;
  const statusLine = updatedAt === null ? status.label : <RelativeTime prefix={prefix} timeMs={updatedAt} />;
  return <SwitcherHeader title={label} statusLine={statusLine} chevronLine="title" actions={actions} />;
}
