import { computeRecentCacheHitPercent } from '../../../src/domain/insights/cacheRatios';

const previousHeapBlocks = { hit: 99_000, read: 1000 };

test('the recent ratio counts only the blocks since the previous sample', () => {
  expect(computeRecentCacheHitPercent({ previousHeapBlocks, heapBlocks: { hit: 99_030, read: 1070 } })).toBe(
    30,
  );
});

test('there is no recent ratio when no block was accessed', () => {
  expect(computeRecentCacheHitPercent({ previousHeapBlocks, heapBlocks: previousHeapBlocks })).toBeNull();
});

test('there is no recent ratio after a statistics reset', () => {
  expect(computeRecentCacheHitPercent({ previousHeapBlocks, heapBlocks: { hit: 10, read: 5 } })).toBeNull();
});

test('there is no recent ratio after the first sample', () => {
  expect(
    computeRecentCacheHitPercent({ previousHeapBlocks: null, heapBlocks: previousHeapBlocks }),
  ).toBeNull();
});
