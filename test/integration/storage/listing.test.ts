import { DEFAULT_SORT, joinPages, listBuckets, listFolderPage } from '../../../src/domain/buckets/listing';
import type { ListingPage, ListingRequest } from '../../../src/types/storage';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const V2_DISABLED = {
  kind: 'response',
  pathIncludes: '/list-v2/',
  status: 400,
  body: { statusCode: '409', error: 'FeatureNotEnabled', message: 'Not enabled', code: 'FeatureNotEnabled' },
} as const;

const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  const keys = [
    ...['docs/lower.txt', 'Docs/upper.txt', 'empty/.emptyFolderPlaceholder', 'marker/'],
    ...['mixed/b.txt', 'mixed/C.txt', 'mixed/a.txt', 'mixed/z/nested.txt'],
    ...Array.from({ length: 1001 }, (_, index) => `large/${index}.txt`),
  ];
  project = await standIn.createProject();
  await project.createBucket({
    name: 'files',
    objects: keys.map((key, index) => ({ key, content: '', modifiedAt: index * 1000 })),
  });
  await project.createBucket({ name: 'assets', isPublic: true });
});

async function listAllKeys(folderKey: string, options: Partial<ListingRequest> = {}): Promise<string[]> {
  const { runtime, connection } = await createTestRuntime({ standIn, project });
  const request = { bucketId: 'files', folderKey, namePrefix: '', sort: DEFAULT_SORT, ...options };
  const pages: ListingPage[] = [];
  do {
    pages.push(
      await listFolderPage(runtime, connection.id, { ...request, cursor: pages.at(-1)?.nextCursor ?? null }),
    );
  } while (pages.at(-1)?.nextCursor !== null);
  return joinPages(pages).map(entry => entry.key);
}

test('buckets are listed by name with their visibility', async () => {
  const { runtime, connection } = await createTestRuntime({ standIn, project });

  expect(await listBuckets(runtime, connection.id)).toMatchObject([
    { name: 'assets', isPublic: true },
    { name: 'files', isPublic: false },
  ]);
});

test('all 1,001 objects of a folder are reachable', async () => {
  expect(await listAllKeys('large/')).toHaveLength(1001);
});

test.each(['empty/', 'marker/'])('the folder %s holds only a marker object and is empty', async folderKey => {
  expect(await listAllKeys(folderKey)).toEqual([]);
});

test('folders whose names differ only in case are distinct', async () => {
  expect([await listAllKeys('docs/'), await listAllKeys('Docs/')]).toEqual([
    ['docs/lower.txt'],
    ['Docs/upper.txt'],
  ]);
});

test('folders come first, then files by name ignoring case', async () => {
  expect(await listAllKeys('mixed/')).toEqual(['mixed/z/', 'mixed/a.txt', 'mixed/b.txt', 'mixed/C.txt']);
});

test('files sort by modification time', async () => {
  const keys = await listAllKeys('mixed/', { sort: { column: 'updated_at', order: 'desc' } });

  expect(keys).toEqual(['mixed/z/', 'mixed/a.txt', 'mixed/C.txt', 'mixed/b.txt']);
});

test('a project without the v2 listing is paged with v1', async () => {
  await standIn.addFault(V2_DISABLED);

  expect(await listAllKeys('large/')).toHaveLength(1001);
});

test('the v1 listing gives the same keys for files and folders', async () => {
  await standIn.addFault(V2_DISABLED);

  expect(await listAllKeys('mixed/')).toEqual(['mixed/z/', 'mixed/a.txt', 'mixed/b.txt', 'mixed/C.txt']);
});
