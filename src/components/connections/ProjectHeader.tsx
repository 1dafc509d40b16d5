import type { ReactNode } from 'react';
import { useConnectionProblem } from '../../hooks/useConnectionProblem';
import { useActiveConnection } from '../../hooks/useConnections';
import { STATUS_TEXT } from './statusText';
import { SwitcherHeader } from './SwitcherHeader';

/** A tab's title above the active project's label and status. */
export function ProjectHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  const { label } = useActiveConnection();
  const problem = useConnectionProblem();
  const status = STATUS_TEXT[problem ?? 'ok'];
  const statusLine = problem ? `${label} · ${status.label}` : label;
  return (
    <SwitcherHeader
      title={title}
      status={status}
      statusLine={statusLine}
      chevronLine="status"
      actions={actions}
    />
  );
}
