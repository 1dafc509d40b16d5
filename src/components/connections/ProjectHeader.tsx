import type { ReactNode } from 'react';
import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { useActiveConnection } from '../../hooks/useConnections';
import { STATUS_TEXT } from './statusText';
import { SwitcherHeader } from './SwitcherHeader';

/** A tab's title above the active project's label and status. */
export function ProjectHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  const { label } = useActiveConnection();
  const problem = useConnectionProblem();
  const statusLine = problem ? `${label} · ${STATUS_TEXT[problem].label}` : label;
  return <SwitcherHeader title={title} statusLine={statusLine} chevronLine="status" actions={actions} />;
}
