import { createQueryListItems } from '../../../src/domain/queries/queryList';
import type { SavedQuery } from '../../../src/store/records/savedQueries';

function createQuery(name: string, fields: Partial<SavedQuery>): SavedQuery {
  const lastRun = { lastRunAt: null, lastDurationMs: null, lastRowCount: null, lastError: null };
  return {
    id: name,
    connectionId: 'c',
    name,
    sql: '',
    isFavorite: false,
    createdAt: 0,
    updatedAt: 0,
    ...lastRun,
    ...fields,
  };
}

function listKeys(queries: SavedQuery[]): string[] {
  return createQueryListItems(queries, '').map(item => item.key);
}

test('favourites come before more recent queries', () => {
  const queries = [createQuery('recent', { lastRunAt: 9 }), createQuery('favourite', { isFavorite: true })];

  expect(listKeys(queries)).toEqual(['Favourites', 'favourite', 'All queries', 'recent']);
});

test('a section is ordered by last run, or by last save without one', () => {
  const queries = [
    createQuery('old', { lastRunAt: 1 }),
    createQuery('run', { lastRunAt: 3 }),
    createQuery('saved', { updatedAt: 2 }),
  ];

  expect(listKeys(queries)).toEqual(['All queries', 'run', 'saved', 'old']);
});
