import { z } from 'zod';
import { createMemoryKeyValueStore } from '../../../dev/fakes/fakeStorage';
import { createQuarantine } from '../../../src/store/quarantine';
import { createRecordStore } from '../../../src/store/recordStore';

const noteDefinition = {
  name: 'notes',
  schema: z.object({ id: z.string(), connectionId: z.string(), text: z.string().min(1) }),
};
const NOTE = { id: 'n1', connectionId: 'c1', text: 'First' };

function openStore(keyValueStore, definition = noteDefinition) {
  const quarantine = createQuarantine(keyValueStore);
  return createRecordStore(definition, {
    keyValueStore,
    onUnreadable: quarantine.addKey,
    isConnectionDeleted: connectionId => connectionId === 'deleted',
  });
}

let keyValueStore;
beforeEach(() => {
  keyValueStore = createMemoryKeyValueStore();
});

test('a saved record is there after a restart', () => {
  openStore(keyValueStore).saveRecord(NOTE);

  expect(openStore(keyValueStore).listRecords()).toEqual([NOTE]);
});

test('a record that does not match the schema leaves the stored one unchanged', () => {
  const store = openStore(keyValueStore);
  store.saveRecord(NOTE);

  expect(() => store.updateRecord('n1', { text: '' })).toThrow(z.ZodError);
  expect(openStore(keyValueStore).listRecords()).toEqual([NOTE]);
});

test('the other records load when one is corrupt', () => {
  openStore(keyValueStore).saveRecord(NOTE);
  keyValueStore.setString('notes/c1/n2', '{"version":1,"data":{"id"');

  expect(openStore(keyValueStore).listRecords()).toEqual([NOTE]);
});

test('a corrupt record survives a write to its key', () => {
  keyValueStore.setString('notes/c1/n1', 'corrupt');

  openStore(keyValueStore).saveRecord(NOTE);

  expect(keyValueStore.getString('quarantine/notes/c1/n1/0')).toBe('corrupt');
});

test('a corrupt record is reported once over several launches', () => {
  keyValueStore.setString('notes/c1/n1', 'corrupt');

  openStore(keyValueStore);
  openStore(keyValueStore);

  expect(createQuarantine(keyValueStore).state.getState().unreportedCount).toBe(1);
});

test('a record of a newer format version opens again in the version that wrote it', () => {
  const newerDefinition = { ...noteDefinition, migrations: [data => data] };
  openStore(keyValueStore, newerDefinition).saveRecord(NOTE);

  expect(openStore(keyValueStore).listRecords()).toEqual([]);
  expect(openStore(keyValueStore, newerDefinition).listRecords()).toEqual([NOTE]);
});

test('an older record passes through each later migration in order', () => {
  keyValueStore.setString('notes/c1/n1', JSON.stringify({ version: 2, data: NOTE }));
  const migrations = ['2', '3', '4'].map(version => data => ({ ...data, text: `${data.text} ${version}` }));

  expect(openStore(keyValueStore, { ...noteDefinition, migrations }).getRecord('n1').text).toBe('First 3 4');
});

test('a record of a deleted connection is not stored', () => {
  openStore(keyValueStore).saveRecord({ ...NOTE, connectionId: 'deleted' });

  expect(keyValueStore.listKeys()).toEqual([]);
});
