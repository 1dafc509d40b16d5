import { v4 as createUuid } from 'uuid';
import type { SavedQuery } from '../../store/records/savedQueries';
import type { Runtime } from '../runtime';
import { fitQueryName, queryFormSchema, type QueryFormValues } from './queryForm';
import type { RunOutcome } from './runQuery';

const UNKNOWN_OUTCOME = 'Outcome unknown';
const NOT_RUN = {
  lastRunAt: null,
  lastDurationMs: null,
  lastRowCount: null,
  lastError: null,
  isLastRunTruncated: false,
};

type NewQuery = QueryFormValues & Partial<Pick<SavedQuery, 'isFavorite' | 'snippetId'>>;

/** Throws when `name` or `sql` breaks the rules of `queryFormSchema`. */
export function createSavedQuery({ stores }: Runtime, connectionId: string, newQuery: NewQuery): SavedQuery {
  const now = Date.now();
  const query: SavedQuery = {
    id: createUuid(),
    connectionId,
    ...queryFormSchema.parse(newQuery),
    isFavorite: newQuery.isFavorite ?? false,
    snippetId: newQuery.snippetId,
    createdAt: now,
    updatedAt: now,
    ...NOT_RUN,
  };
  stores.savedQueries.saveRecord(query);
  return query;
}

export function updateSavedQuery({ stores }: Runtime, query: SavedQuery, values: QueryFormValues): void {
  stores.savedQueries.updateRecord(query.id, {
    ...queryFormSchema.parse(values),
    updatedAt: Date.now(),
    // The last run describes the previous SQL.
    ...(values.sql === query.sql ? {} : NOT_RUN),
  });
}

export function toggleFavorite({ stores }: Runtime, queryId: string): void {
  stores.savedQueries.updateRecord(queryId, {
    isFavorite: !stores.savedQueries.getRecord(queryId)?.isFavorite,
  });
}

export function duplicateSavedQuery(runtime: Runtime, { connectionId, name, sql }: SavedQuery): SavedQuery {
  const usedNames = new Set(runtime.stores.savedQueries.listRecords(connectionId).map(query => query.name));
  let copyName = fitQueryName(name, ' copy');
  for (let copyNumber = 2; usedNames.has(copyName); copyNumber += 1) {
    copyName = fitQueryName(name, ` copy ${copyNumber}`);
  }
  return createSavedQuery(runtime, connectionId, { name: copyName, sql });
}

/** Returns null for an abandoned read, which says nothing about the query. */
function getLastRunFields(outcome: RunOutcome): Partial<SavedQuery> | null {
  switch (outcome.status) {
    case 'abandoned':
      return outcome.isWrite ? { lastError: UNKNOWN_OUTCOME } : null;
    case 'failed':
      return { lastError: outcome.isEffectUnknown ? UNKNOWN_OUTCOME : outcome.failure.message };
    case 'succeeded':
      return {
        lastDurationMs: outcome.durationMs,
        lastRowCount: outcome.totalRowCount ?? outcome.result?.rows.length ?? null,
        isLastRunTruncated: outcome.totalRowCount === null && outcome.result?.hasMoreRows,
        lastError: outcome.isRolledBack ? 'Rolled back: no COMMIT' : null,
      };
  }
}

/** Stores `outcome` as the query's last run, unless it ran other SQL than the saved one. */
export function recordLastRun({ stores }: Runtime, queryId: string, outcome: RunOutcome): void {
  const fields = getLastRunFields(outcome);
  if (fields && stores.savedQueries.getRecord(queryId)?.sql === outcome.sql) {
    stores.savedQueries.updateRecord(queryId, { ...NOT_RUN, lastRunAt: outcome.finishedAt, ...fields });
  }
}
