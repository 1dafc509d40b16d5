import fc from 'fast-check';

import { computeGridLayout } from '../../../src/components/grid/gridLayout';
import { computeColumnWindow, computeRowWindow } from '../../../src/components/grid/gridWindow';

const UUID = '0b8f7c1e-5a52-4c7e-9d0a-3f6f1c2b9e41';

function layOutRow(texts: string[], options = {}) {
  return computeGridLayout(
    texts.map(() => ({ name: 'a', isNumeric: false })),
    [texts.map(text => ({ text, isTruncated: false }))],
    { viewportWidth: 390, fontScale: 1, isSortable: false, ...options },
  );
}

test('a column is as wide as its longest value, up to a uuid', () => {
  expect(layOutRow(['126041', UUID, 'x'.repeat(50)]).columnEdges).toEqual([0, 73, 380, 687]);
});

test('a column of long text is narrower than a uuid column', () => {
  expect(layOutRow(['x'.repeat(200), UUID]).columnEdges).toEqual([0, 214, 521]);
});

test('columns that leave spare width share it', () => {
  expect(layOutRow(['1', '2']).columnEdges).toEqual([0, 195, 390]);
});

test('a narrow first column is pinned when the columns overflow', () => {
  expect(layOutRow(['126041', UUID, UUID]).pinnedWidth).toBe(73);
});

test('a first column that would leave too little room is not pinned', () => {
  expect(layOutRow([UUID, UUID]).pinnedWidth).toBe(0);
});

test('large text widens the columns', () => {
  expect(layOutRow(['126041', UUID, UUID], { fontScale: 1.3 }).pinnedWidth).toBe(87);
});

test('a CJK character counts as two', () => {
  expect(layOutRow(['東京都', UUID, UUID]).pinnedWidth).toBe(73);
});

test('the row window covers every visible row in both scroll directions', () => {
  const layout = layOutRow(['a']);
  const height = fc.integer({ min: 50, max: 1200 });
  fc.assert(
    fc.property(
      height,
      fc.integer({ min: 0, max: 42_000 }),
      fc.boolean(),
      (viewportHeight, y, isScrollingUp) => {
        const firstVisibleIndex = Math.floor(y / 44);
        const { start, end } = computeRowWindow(layout, 1000, viewportHeight, {
          firstVisibleIndex,
          isScrollingUp,
        });
        expect(start * 44).toBeLessThanOrEqual(y);
        expect(end * 44).toBeGreaterThanOrEqual(y + viewportHeight);
      },
    ),
    { seed: 1 },
  );
});

test('the column window covers the whole viewport', () => {
  const texts = fc.array(fc.string({ maxLength: 50 }), { minLength: 1, maxLength: 40 });
  fc.assert(
    fc.property(texts, fc.integer({ min: 0, max: 100 }), (row, percentage) => {
      const layout = layOutRow(row);
      const x = Math.floor(((layout.totalWidth - 390) * percentage) / 100);
      const { start, end } = computeColumnWindow(layout, 390, x);
      expect(layout.columnEdges[start]).toBeLessThanOrEqual(x + layout.pinnedWidth);
      expect(Math.round(layout.columnEdges[end]!)).toBeGreaterThanOrEqual(x + 390);
    }),
    { seed: 1 },
  );
});
