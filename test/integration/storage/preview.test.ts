import { downloadFile } from '../../../src/domain/buckets/download';
import { DEFAULT_SORT, listFolderPage } from '../../../src/domain/buckets/listing';
import { loadPreview } from '../../../src/domain/buckets/preview';
import type { StorageFile } from '../../../src/types/storage';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const TEN_MEGABYTES = 10_485_760;

const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  project = await standIn.createProject();
  await project.createBucket({
    name: 'files',
    objects: [
      { key: 'inv/a 1?+x&y;.txt', content: 'invoice' },
      { key: 'inv/../dots.txt', content: 'dots' },
      { key: 'empty.txt', content: '' },
      { key: 'limit.txt', content: 'a'.repeat(204_800) },
      { key: 'euro.txt', content: '€'.repeat(100_000) },
      { key: 'exact.png', content: Buffer.alloc(TEN_MEGABYTES) },
      { key: 'over.png', content: Buffer.alloc(TEN_MEGABYTES + 1) },
      { key: 'unsized.png', content: 'png', isSizeKnown: false },
      { key: 'report.pdf', content: '%PDF' },
    ],
  });
});

/** Finds `key` in its folder's listing. `staleFields` simulates a change to the object after the listing. */
async function prepareRequest(key: string, staleFields: Partial<StorageFile> = {}) {
  const { runtime, services, connection } = await createTestRuntime({ standIn, project });
  const folderKey = key.slice(0, key.lastIndexOf('/') + 1);
  const listingRequest = { bucketId: 'files', folderKey, namePrefix: '', sort: DEFAULT_SORT, cursor: null };
  const { entries } = await listFolderPage(runtime, connection.id, listingRequest);
  const file = { ...(entries.find(entry => entry.key === key) as StorageFile), ...staleFields };
  await standIn.clearRequests();
  return { runtime, services, request: { connectionId: connection.id, bucketId: 'files', file } };
}

async function previewFile(key: string, staleFields?: Partial<StorageFile>) {
  const { runtime, request } = await prepareRequest(key, staleFields);
  return loadPreview(runtime, request);
}

test('an object with reserved URL characters in its name opens', async () => {
  expect(await previewFile('inv/a 1?+x&y;.txt')).toEqual({ kind: 'text', text: 'invoice', isPartial: false });
});

test('a download keeps the name of the object', async () => {
  const { runtime, services, request } = await prepareRequest('inv/a 1?+x&y;.txt');

  await downloadFile(runtime, request);

  expect(services.files.listFileNames()).toEqual(['a 1?+x&y;.txt']);
});

test('a key with a ".." segment opens that object', async () => {
  expect(await previewFile('inv/../dots.txt')).toMatchObject({ text: 'dots' });
});

test('a file of exactly 200 KB is complete', async () => {
  expect(await previewFile('limit.txt')).toMatchObject({ isPartial: false });
});

test('a limit inside a multi-byte character gives readable text marked as partial', async () => {
  expect(await previewFile('euro.txt')).toEqual({ kind: 'text', text: '€'.repeat(68_266), isPartial: true });
});

test('a text preview transfers only the first 200 KB', async () => {
  await previewFile('euro.txt');

  expect(standIn.getRequests()).toMatchObject([{ status: 206, responseBytes: 204_800 }]);
});

test('an image of exactly 10 MB is downloaded', async () => {
  expect((await previewFile('exact.png')).kind).toBe('image');
});

test.each([
  ['empty.txt', 'empty'],
  ['over.png', 'tooLarge'],
  ['unsized.png', 'unknownSize'],
  ['report.pdf', 'unsupportedType'],
])('%s has no preview (%s) and is not requested', async (key, reason) => {
  expect([await previewFile(key), standIn.getRequests()]).toEqual([{ kind: 'none', reason }, []]);
});

test('a file that was emptied after the listing is shown as empty', async () => {
  expect(await previewFile('empty.txt', { sizeBytes: 5 })).toEqual({ kind: 'none', reason: 'empty' });
});

test('a file that grew past 10 MB after the listing is refused', async () => {
  expect(await previewFile('over.png', { sizeBytes: 5 })).toEqual({ kind: 'none', reason: 'tooLarge' });
});

test.each(['limit.txt', 'exact.png'])(
  '%s deleted after the listing is not found, despite HTTP 400',
  async key => {
    await expect(previewFile(key, { key: 'deleted' })).rejects.toMatchObject({
      failure: { kind: 'notFound' },
    });
  },
);

test('a dropped download is reported as unreachable', async () => {
  await standIn.addFault({ kind: 'droppedConnection', pathIncludes: 'exact.png' });

  await expect(previewFile('exact.png')).rejects.toMatchObject({ failure: { kind: 'unreachable' } });
});
