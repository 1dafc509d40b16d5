import { getActiveConnection } from '../../../src/domain/connections/connections';
import { createStandInClient, type StandInClient } from '../../standIn/client';
import { PROJECT_STATUSES } from '../../standIn/types';
import { getStandInUrl, type PreviewHandle } from '../previewHandle';
import { ChoiceButtons } from './ChoiceButtons';

const FAULTS: Record<string, (standIn: StandInClient, projectRef: string) => Promise<void> | void> = {
  none: () => {},
  offline: () => {},
  '401 token': standIn => standIn.addFault({ kind: 'unauthorized' }),
  '403 permission': standIn => standIn.addFault({ kind: 'missingPermission' }),
  '403 account': standIn => standIn.addFault({ kind: 'forbidden' }),
  '429 rate limit': standIn => standIn.addFault({ kind: 'rateLimited', retryAfterSeconds: 20 }),
  '502 HTML': standIn => standIn.addFault({ kind: 'serverError' }),
  'malformed JSON': standIn => standIn.addFault({ kind: 'malformedJson' }),
  dropped: standIn => standIn.addFault({ kind: 'droppedConnection' }),
  slow: standIn => standIn.addFault({ kind: 'delay', delayMs: 4000 }),
  timeout: standIn => standIn.addFault({ kind: 'hold' }),
  paused: (standIn, projectRef) => standIn.setProjectStatus(projectRef, PROJECT_STATUSES.paused),
  restoring: (standIn, projectRef) => standIn.setProjectStatus(projectRef, PROJECT_STATUSES.restoring),
  removed: (standIn, projectRef) => standIn.setProjectStatus(projectRef, PROJECT_STATUSES.removed),
};

export function FaultSection({ handle }: { handle: PreviewHandle }) {
  async function applyFault(name: string) {
    const standIn = createStandInClient(getStandInUrl());
    const projectRef = getActiveConnection(await handle.getRuntime())?.projectRef ?? '';
    await standIn.reset();
    await FAULTS[name]?.(standIn, projectRef);
    handle.services.networkStatus.setOnline(name !== 'offline');
  }

  return (
    <section>
      <h2>Fault for the next requests</h2>
      <ChoiceButtons options={Object.keys(FAULTS)} onSelect={applyFault} />
    </section>
  );
}
