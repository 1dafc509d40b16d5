import { createChartLayout } from '../../../src/domain/chartLayout/chartLayout';
import { findScrubTarget, getTooltipPosition } from '../../../src/domain/chartLayout/scrub';
import { downsampleSeries } from '../../../src/domain/charts/downsample';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/duration';

const NOW_MS = new Date('2027-01-10T09:41').getTime();
const SIZE = { width: 358, plotHeight: 216, characterWidth: 7 };

function createLayout(kind, series, window = null) {
  return createChartLayout({ kind, series, window, format: { kind: 'number' }, nowMs: NOW_MS }, SIZE);
}

function createCategorySeries(labels) {
  return { xKind: 'category', points: labels.map((label, x) => ({ x, y: x + 1, label })) };
}

function getXLabelTexts(layout) {
  return layout.xLabels.map(label => label.text);
}

test('a single point is centred and labelled', () => {
  const layout = createLayout('line', { xKind: 'number', points: [{ x: 7, y: 5 }] });

  expect(layout.scrubTargets).toMatchObject([{ x: layout.plotWidth / 2, y: 108 }]);
  expect(getXLabelTexts(layout)).toEqual(['7']);
});

test('a gap cannot be scrubbed', () => {
  const points = [null, 4.5, null, 6].map((y, index) => ({ x: index + 1, y }));

  const { scrubTargets } = createLayout('line', { xKind: 'number', points });

  expect(scrubTargets.map(({ caption, text }) => [caption, text])).toEqual([
    ['2', '4.5'],
    ['4', '6'],
  ]);
});

test('a few categories are all labelled', () => {
  expect(getXLabelTexts(createLayout('bar', createCategorySeries(['active', 'shipped', '日本'])))).toEqual([
    'active',
    'shipped',
    '日本',
  ]);
});

test('1,000 categories get four labels', () => {
  const series = createCategorySeries(Array.from({ length: 1000 }, (_, index) => `customer ${index}`));

  expect(createLayout('bar', series).xLabels).toHaveLength(4);
});

test('1,000 bars are each one point wide', () => {
  expect(createLayout('bar', createCategorySeries(Array(1000).fill('a'))).barWidth).toBe(1);
});

test('day buckets are labelled backwards from the last one', () => {
  const points = [4, 5, 6, 7, 8, 9, 10].map(day => ({ x: new Date(2027, 0, day).getTime(), y: day }));

  expect(getXLabelTexts(createLayout('bar', { xKind: 'time', bucket: 'day', points }))).toEqual([
    '4 Jan',
    '6 Jan',
    '8 Jan',
    '10 Jan',
  ]);
});

test('samples in one slot become one bar with their peak', () => {
  const points = [3, 9, 4].map((y, index) => ({ x: 2 * HOUR_MS + index * MINUTE_MS, y }));

  const layout = createLayout('bar', { xKind: 'time', points }, { min: 0, max: DAY_MS });

  expect(layout.scrubTargets.map(target => target.text)).toEqual(['9']);
});

test.each(['line', 'bar'])('one spike among 20,160 samples is read at its true value on a %s chart', kind => {
  const xs = Array.from({ length: 20_160 }, (_, index) => NOW_MS - 7 * DAY_MS + (index + 1) * 30 * SECOND_MS);
  const ys = xs.map((_, index) => (index === 12_345 ? 977 : 20 + (index % 5)));
  const points = downsampleSeries(xs, ys, { bucketWidth: 70 * MINUTE_MS, maxGap: 6 * HOUR_MS });
  const layout = createLayout(kind, { xKind: 'time', points }, { min: NOW_MS - 7 * DAY_MS, max: NOW_MS });
  const spike = layout.scrubTargets.find(target => target.y < 20);

  expect(findScrubTarget(layout.scrubTargets, spike.x + 2).text).toBe('977');
});

test('the tooltip stays inside the chart at every position', () => {
  const lefts = Array.from(
    { length: 289 },
    (_, x) => getTooltipPosition({ x, y: 8, gap: 14 }, { width: 200, height: 54 }, 288).left,
  );

  expect([Math.min(...lefts), Math.max(...lefts)]).toEqual([0, 88]);
});
