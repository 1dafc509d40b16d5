import { listBuckets } from '../../../src/domain/buckets/listing';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  project = await standIn.createProject();
  await project.createBucket({ name: 'files' });
});

function listRequests(): string[] {
  return standIn.getRequests().map(({ path, status }) => `${path.split('/').at(-1)} ${status}`);
}

test.each(['secret', 'legacy'] as const)('a %s key is accepted at the first request', async keyMode => {
  await standIn.setKeyMode(project.ref, keyMode);
  const { runtime, connection } = await createTestRuntime({ standIn, project });

  await listBuckets(runtime, connection.id);

  expect(listRequests()).toEqual(['bucket 200']);
});

test.each([
  ['secret', 401],
  ['legacy', 400],
] as const)('a rotated %s key is fetched again and stored', async (keyMode, rejectionStatus) => {
  await standIn.setKeyMode(project.ref, keyMode);
  const { runtime, connection } = await createTestRuntime({ standIn, project });
  await standIn.rotateKeys(project.ref);

  await listBuckets(runtime, connection.id);
  await listBuckets(runtime, connection.id);

  expect(listRequests()).toEqual([
    `bucket ${rejectionStatus}`,
    'api-keys?reveal=true 200',
    'bucket 200',
    'bucket 200',
  ]);
});

test('a key that is rejected twice is fetched only once', async () => {
  const { runtime, connection } = await createTestRuntime({ standIn, project });
  await standIn.addFault({ kind: 'unauthorized', pathIncludes: '/storage/' });

  await expect(listBuckets(runtime, connection.id)).rejects.toMatchObject({
    failure: { kind: 'serviceKeyRejected' },
  });

  expect(listRequests()).toEqual(['bucket 401', 'api-keys?reveal=true 200', 'bucket 401']);
});

test('a rejected service key does not mark the token as rejected', async () => {
  const { runtime, connection } = await createTestRuntime({ standIn, project });
  await standIn.addFault({ kind: 'unauthorized', pathIncludes: '/storage/' });

  await listBuckets(runtime, connection.id).catch(() => undefined);

  expect(runtime.stores.connections.getRecord(connection.id)?.status).toBe('ok');
});

test.each(['masked', 'none'] as const)('with key mode %s, nothing is sent to Storage', async keyMode => {
  await standIn.setKeyMode(project.ref, keyMode);
  const { runtime, connection } = await createTestRuntime({ standIn, project });

  await expect(listBuckets(runtime, connection.id)).rejects.toMatchObject({
    failure: { kind: 'serviceKeyMissing' },
  });

  expect(listRequests()).toEqual(['api-keys?reveal=true 200']);
});

test('a connection saved without a key gets one when the project has one', async () => {
  await standIn.setKeyMode(project.ref, 'none');
  const { runtime, connection } = await createTestRuntime({ standIn, project });
  await standIn.setKeyMode(project.ref, 'secret');

  expect(await listBuckets(runtime, connection.id)).toMatchObject([{ name: 'files' }]);
});
