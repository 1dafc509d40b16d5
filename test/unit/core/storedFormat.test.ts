import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createStandInClient } from '../../../dev/standIn/client';
import { createRuntime } from '../../../src/runtime';
import { ENCRYPTION_KEY_NAME } from '../../../src/store/openKeyValueStore';
import { SAMPLE_RETENTION_MS } from '../../../src/store/sampleStore';
import version1Entries from '../../fixtures/storedFormatVersion1.json';

const SAMPLE_KEY_PREFIX = 'samples/';

async function openStoredData(entries) {
  const services = createFakeServices(createStandInClient('http://127.0.0.1').endpoints);
  await services.secretStore.setSecret(ENCRYPTION_KEY_NAME, 'key');
  Object.entries(entries).forEach(([key, value]) => services.keyValueFile.contents.setString(key, value));
  return createRuntime(services);
}

describe('data stored in format version 1', () => {
  const entries = Object.entries(version1Entries).map(([key, json]) => ({ key, value: JSON.parse(json) }));

  test.each(entries.filter(({ key }) => !key.startsWith(SAMPLE_KEY_PREFIX)))(
    'the record $key opens whole',
    async ({ key, value }) => {
      const { stores } = await openStoredData(version1Entries);
      const [storeName] = key.split('/');

      expect(stores[storeName].getRecord(value.data.id)).toMatchObject(value.data);
    },
  );

  test.each(entries.filter(({ key }) => key.startsWith(SAMPLE_KEY_PREFIX)))(
    'the samples in $key open whole',
    async ({ key, value }) => {
      const { sampleStore } = await openStoredData({ [key]: version1Entries[key] });
      const [, connectionId, seriesId] = key.split('/').map(decodeURIComponent);

      expect(
        sampleStore.readSamples(connectionId, seriesId, SAMPLE_RETENTION_MS, value.timestamps.at(-1)),
      ).toEqual({
        timestamps: value.timestamps,
        values: value.values,
      });
    },
  );
});
