import { measureScrub, renderChart } from '../../support/interactiveChart';

const MOVE_VERB = 0;

/** Returns the Skia paths in drawing order: area, line and dots, or the bars. */
async function drawPaths(kind, values) {
  const { chart } = await renderChart(
    kind,
    values.map((y, index) => ({ x: index + 1, y })),
  );
  return chart.queryAll(element => element.type === 'skPath').map(element => element.props.path);
}

function countContours(path) {
  return path.toCmds().filter(([verb]) => verb === MOVE_VERB).length;
}

test('a single value is drawn as a dot', async () => {
  const [, , dots] = await drawPaths('line', [5]);

  expect(dots.getBounds()).toMatchObject({ width: 8, height: 8 });
});

test('zeros are drawn as a flat line inside the canvas', async () => {
  const [, line] = await drawPaths('line', [0, 0, 0]);

  expect(line.getBounds()).toMatchObject({ x: 8, y: 204, height: 0 });
  expect(line.getBounds().width).toBeGreaterThan(300);
});

test('a null breaks the line', async () => {
  const [, line] = await drawPaths('line', [1, 2, null, 3, 4]);

  expect(countContours(line)).toBe(2);
});

test('values between nulls are dots, and a null is not drawn as 0', async () => {
  const [, , dots] = await drawPaths('line', [null, 4.5, null, 6]);

  expect(countContours(dots)).toBe(2);
});

test('bars of 30 and -10 extend to opposite sides of zero with lengths 3:1', async () => {
  const [bars] = await drawPaths('bar', [30, -10]);
  const getCoveredRows = x => Array.from({ length: 212 }, (_, y) => y).filter(y => bars.contains(x, y + 0.5));

  const [positiveRows, negativeRows] = [getCoveredRows(87), getCoveredRows(244)];

  expect([positiveRows.length, negativeRows.length]).toEqual([147, 49]);
  expect(negativeRows[0]).toBe(positiveRows.at(-1) + 1);
});

test('a scrub moves the tooltip without a React commit', async () => {
  expect(await measureScrub(20)).toEqual({ commitCount: 0, tooltipPositionCount: 20 });
});
