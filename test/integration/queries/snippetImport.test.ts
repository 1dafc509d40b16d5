import { importSnippets, type ImportProgress } from '../../../src/domain/queries/snippetImport';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { SnippetInput } from '../../../dev/standIn/types';

const standIn = setUpStandIn();

function createSnippets(count: number): SnippetInput[] {
  return Array.from({ length: count }, (_, index) => ({ name: `Snippet ${index}`, sql: `select ${index}` }));
}

async function setUpImport(snippets: SnippetInput[]) {
  const project = await standIn.createProject();
  await standIn.addSnippets(project.ref, snippets);
  const { runtime, connection } = await createTestRuntime({ standIn, project });

  /** `onProgress` receives the function that stops the import. */
  function runImport(onProgress?: (progress: ImportProgress, stop: () => void) => void) {
    const controller = new AbortController();
    return importSnippets(runtime, connection.id, {
      signal: controller.signal,
      onProgress: progress => onProgress?.(progress, () => controller.abort()),
    });
  }
  return { runImport, listQueries: () => runtime.stores.savedQueries.listRecords(connection.id) };
}

test('an import keeps each snippet’s name, SQL and favourite mark', async () => {
  const { runImport, listQueries } = await setUpImport([
    { name: 'Signups', sql: "select 'it’s'\n", favorite: true },
  ]);

  await runImport();

  expect(listQueries()).toMatchObject([{ name: 'Signups', sql: "select 'it’s'\n", isFavorite: true }]);
});

test('a second import fetches only the list and adds nothing', async () => {
  const { runImport, listQueries } = await setUpImport(createSnippets(3));
  await runImport();
  await standIn.clearRequests();

  expect(await runImport()).toMatchObject({ importedCount: 0, existingCount: 3 });
  expect(listQueries()).toHaveLength(3);
  expect(standIn.getRequests()).toHaveLength(1);
});

test('a stopped import continues where it stopped', async () => {
  const { runImport } = await setUpImport(createSnippets(5));
  await runImport(({ importedCount }, stop) => importedCount === 2 && stop()).catch(() => undefined);

  expect(await runImport()).toMatchObject({ importedCount: 3, existingCount: 2 });
});

test('a long name is shortened and a blank one is replaced', async () => {
  const { runImport, listQueries } = await setUpImport([
    { name: `${'a'.repeat(59)}😀 and more`, sql: 'select 1' },
    { name: ' ', sql: 'select 2' },
  ]);

  await runImport();

  expect(
    listQueries()
      .map(query => query.name)
      .sort(),
  ).toEqual(['Untitled query', 'a'.repeat(59)]);
});

test('empty and over-long snippets are skipped by name', async () => {
  const { runImport } = await setUpImport([
    { name: 'Empty', sql: '\n' },
    { name: 'Migration', sql: 'x'.repeat(20_001) },
  ]);

  expect((await runImport()).skippedNames.sort()).toEqual(['Empty', 'Migration']);
});

test('a snippet that was deleted after it was listed is skipped', async () => {
  const { runImport } = await setUpImport(createSnippets(2));
  await standIn.addFault({
    kind: 'response',
    status: 406,
    body: { message: 'Not found' },
    pathIncludes: '/snippets/',
    count: 1,
  });

  expect(await runImport()).toMatchObject({ importedCount: 1, skippedNames: [expect.any(String)] });
});

test('a 429 is waited out and reported', async () => {
  const { runImport } = await setUpImport(createSnippets(2));
  await standIn.addFault({ kind: 'rateLimited', retryAfterSeconds: 2, pathIncludes: '/snippets/', count: 1 });
  const onProgress = jest.fn();

  expect(await runImport(onProgress)).toMatchObject({ importedCount: 2, resumeAt: null });
  expect(onProgress).toHaveBeenCalledWith(
    expect.objectContaining({ resumeAt: expect.any(Number) }),
    expect.anything(),
  );
});

test('an import of two pages pauses after 100 requests in a minute', async () => {
  const { runImport } = await setUpImport(createSnippets(120));
  let pausedProgress: ImportProgress | undefined;

  await runImport((progress, stop) => {
    if (progress.resumeAt !== null) {
      pausedProgress = progress;
      stop();
    }
  }).catch(() => undefined);

  expect(pausedProgress).toMatchObject({ totalCount: 120, importedCount: 98 });
  expect(standIn.getRequests()).toHaveLength(100);
});
