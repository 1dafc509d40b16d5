import type { SavedQuery } from '../../store/records/savedQueries';
import type { Runtime } from '../runtime';
import type { QueryFormValues } from './queryForm';

/** What the editor has open. Without `savedQuery` it is the connection's one new query. */
interface DraftTarget {
  connectionId: string;
  savedQuery?: SavedQuery;
}

export function getDraftId({ connectionId, savedQuery }: DraftTarget): string {
  return savedQuery?.id ?? `new-${connectionId}`;
}

export function getSavedValues({ savedQuery }: DraftTarget): QueryFormValues {
  return { name: savedQuery?.name ?? '', sql: savedQuery?.sql ?? '' };
}

export function getEditorValues({ stores }: Runtime, target: DraftTarget): QueryFormValues {
  const { name, sql } = stores.queryDrafts.getRecord(getDraftId(target)) ?? getSavedValues(target);
  return { name, sql };
}

export function removeDraft({ stores }: Runtime, target: DraftTarget): void {
  stores.queryDrafts.removeRecord(getDraftId(target));
}

/** A draft exists only while `values` differ from what is saved. */
export function saveDraft(runtime: Runtime, target: DraftTarget, { name, sql }: QueryFormValues): void {
  const savedValues = getSavedValues(target);
  if (name === savedValues.name && sql === savedValues.sql) {
    removeDraft(runtime, target);
  } else {
    runtime.stores.queryDrafts.saveRecord({
      id: getDraftId(target),
      connectionId: target.connectionId,
      name,
      sql,
    });
  }
}
