import { createMemoryKeyValueStore } from '../../../dev/fakes/fakeStorage';
import { createSampleStore } from '../../../src/store/sampleStore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/duration';

const NOW_MS = Date.UTC(2027, 0, 10, 12, 30);
const CURRENT_CHUNK_KEY = 'samples/shop/dbSize/499884';

function setUpStore() {
  const keyValueStore = createMemoryKeyValueStore();
  const onUnreadable = jest.fn();
  const store = createSampleStore(keyValueStore, onUnreadable);
  return {
    keyValueStore,
    onUnreadable,
    store,
    appendValue: (value: number, takenAt = NOW_MS, seriesId = 'dbSize', connectionId = 'shop') =>
      store.appendSamples(connectionId, [{ seriesId, takenAt, value }]),
    readValues: (nowMs = NOW_MS, seriesId = 'dbSize', connectionId = 'shop') =>
      store.readSamples(connectionId, seriesId, Infinity, nowMs).values,
  };
}

test('samples survive a restart', () => {
  const { keyValueStore, appendValue } = setUpStore();
  appendValue(5);

  const restartedStore = createSampleStore(keyValueStore, jest.fn());

  expect(restartedStore.readSamples('shop', 'dbSize', HOUR_MS, NOW_MS)).toEqual({
    timestamps: [NOW_MS],
    values: [5],
  });
});

test('a chunk of format version 1 opens', () => {
  const { keyValueStore, readValues } = setUpStore();

  keyValueStore.setString(CURRENT_CHUNK_KEY, '{"version":1,"timestamps":[1799584140000],"values":[42]}');

  expect(readValues()).toEqual([42]);
});

test('the latest samples are read across chunks, oldest first', () => {
  const { store, appendValue } = setUpStore();
  [4, 3, 2, 1].forEach(ageDays => appendValue(ageDays, NOW_MS - ageDays * DAY_MS));

  expect(store.readLatestSamples('shop', 'dbSize', 3, NOW_MS).values).toEqual([3, 2, 1]);
});

test('an append to a full week reads and writes one chunk', () => {
  const { keyValueStore, appendValue } = setUpStore();
  for (let ageHours = 0; ageHours < 168; ageHours += 1) {
    appendValue(1, NOW_MS - ageHours * HOUR_MS);
  }
  const getString = jest.spyOn(keyValueStore, 'getString');
  const setString = jest.spyOn(keyValueStore, 'setString');

  appendValue(2, NOW_MS + MINUTE_MS);

  expect(getString.mock.calls).toEqual([[CURRENT_CHUNK_KEY]]);
  expect(setString.mock.calls).toEqual([[CURRENT_CHUNK_KEY, expect.any(String)]]);
});

test('a value that is not finite is not stored', () => {
  const { appendValue, readValues } = setUpStore();

  appendValue(NaN);

  expect(readValues()).toEqual([]);
});

test('a subscriber is notified of appends until it unsubscribes', () => {
  const { store, appendValue } = setUpStore();
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);

  appendValue(1);
  unsubscribe();
  appendValue(2);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('removing a series spares one whose id starts the same', () => {
  const { store, appendValue, readValues } = setUpStore();
  appendValue(1, NOW_MS, 'orders');
  appendValue(2, NOW_MS, 'orders/2026');

  store.removeSeries('shop', 'orders');

  expect(readValues(NOW_MS, 'orders')).toEqual([]);
  expect(readValues(NOW_MS, 'orders/2026')).toEqual([2]);
});

describe('expiry', () => {
  test('a sample can be read for 7 days and no longer', () => {
    const { appendValue, readValues } = setUpStore();
    appendValue(5);

    expect(readValues(NOW_MS + 7 * DAY_MS - 1)).toEqual([5]);
    expect(readValues(NOW_MS + 7 * DAY_MS)).toEqual([]);
  });

  test('removes the expired chunks of every connection', () => {
    const { keyValueStore, store, appendValue } = setUpStore();
    appendValue(1, NOW_MS - 7 * DAY_MS - HOUR_MS);
    appendValue(2, NOW_MS - 8 * DAY_MS, 'dbSize', 'blog');
    appendValue(3);

    store.removeExpiredSamples(NOW_MS);

    expect(keyValueStore.listKeys()).toEqual([CURRENT_CHUNK_KEY]);
  });

  test('keeps a chunk that still holds a current sample', () => {
    const { store, appendValue, readValues } = setUpStore();
    appendValue(1, NOW_MS - 7 * DAY_MS + MINUTE_MS);

    store.removeExpiredSamples(NOW_MS);

    expect(readValues()).toEqual([1]);
  });
});

describe('after the clock is set back', () => {
  test('samples dated in the future are not read', () => {
    const { store, appendValue } = setUpStore();
    appendValue(1);
    appendValue(2, NOW_MS - MINUTE_MS);

    expect(store.readLatestSamples('shop', 'dbSize', 24, NOW_MS - MINUTE_MS).values).toEqual([2]);
  });

  test('samples are in time order once the clock has caught up', () => {
    const { store, appendValue, readValues } = setUpStore();
    appendValue(1);
    store.removeExpiredSamples(NOW_MS - DAY_MS);
    appendValue(2, NOW_MS - MINUTE_MS);

    expect(readValues()).toEqual([2, 1]);
  });

  test('samples dated more than 7 days ahead are removed', () => {
    const { keyValueStore, store, appendValue } = setUpStore();
    appendValue(1, NOW_MS + 365 * DAY_MS);

    store.removeExpiredSamples(NOW_MS);

    expect(keyValueStore.listKeys()).toEqual([]);
  });
});

describe.each([
  ['a corrupt chunk', '{"version":1,"timest'],
  ['a chunk of a newer format version', '{"version":2,"timestamps":[],"values":[]}'],
  ['a chunk with arrays of unequal length', '{"version":1,"timestamps":[1],"values":[]}'],
])('%s', (_description, json) => {
  test('is reported once while the other chunks load', () => {
    const { keyValueStore, onUnreadable, appendValue, readValues } = setUpStore();
    appendValue(7, NOW_MS - DAY_MS);
    keyValueStore.setString(CURRENT_CHUNK_KEY, json);

    expect([readValues(), readValues()]).toEqual([[7], [7]]);
    expect(onUnreadable.mock.calls).toEqual([[CURRENT_CHUNK_KEY]]);
  });

  test('is not overwritten', () => {
    const { keyValueStore, appendValue } = setUpStore();
    keyValueStore.setString(CURRENT_CHUNK_KEY, json);

    appendValue(1);

    expect(keyValueStore.getString(CURRENT_CHUNK_KEY)).toBe(json);
  });

  test('is replaced once it has been moved to quarantine', () => {
    const { keyValueStore, onUnreadable, appendValue, readValues } = setUpStore();
    onUnreadable.mockImplementation(keyValueStore.remove);
    keyValueStore.setString(CURRENT_CHUNK_KEY, json);

    appendValue(1);

    expect(readValues()).toEqual([1]);
  });
});
