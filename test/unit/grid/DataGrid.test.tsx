import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import {
  countMountedCells,
  countVisibleCells,
  createGridData,
  renderGrid,
  scrollGrid,
} from '../../support/grid';

function createColumnOf(...texts: (string | null)[]) {
  return {
    columns: [{ name: 'note', isNumeric: false }],
    rows: texts.map(text => [{ text, isTruncated: false }]),
  };
}

test.each([
  ['narrow columns at the start', '', { x: 0, y: 0 }],
  ['narrow columns in the middle', '', { x: 4000, y: 22_000 }],
  ['wide columns in the middle', 'x'.repeat(40), { x: 3330, y: 22_000 }],
])('1,000 rows of 100 %s mount at most 4 times the visible cells', async (_name, padding, offset) => {
  const data = createGridData(1000, 100, padding);
  await renderGrid(data);

  await scrollGrid(offset);

  expect(countMountedCells()).toBeLessThanOrEqual(4 * countVisibleCells(data, offset));
});

test('scrolling to the far corner shows the last cell beside the pinned first column', async () => {
  await renderGrid(createGridData(1000, 100));

  await scrollGrid({ x: 99_999, y: 43_452 });

  expect(screen.getByText('c99/999')).toBeOnTheScreen();
  expect(screen.getByText('c0/999')).toBeOnTheScreen();
});

test('the header follows the columns that are scrolled into view', async () => {
  await renderGrid(createGridData(3, 100));

  await scrollGrid({ x: 99_999 });

  expect(screen.getByRole('heading', { name: 'c99' })).toBeOnTheScreen();
});

test('NULL, empty text, blank text and the text NULL are read out differently', async () => {
  await renderGrid(createColumnOf(null, '', '  ', 'NULL'));

  expect(screen.getByLabelText('note, row 1: no value (NULL)')).toBeOnTheScreen();
  expect(screen.getByLabelText('note, row 2: empty text')).toBeOnTheScreen();
  expect(screen.getByLabelText('note, row 3: blank text')).toBeOnTheScreen();
  expect(screen.getByLabelText('note, row 4: NULL')).toBeOnTheScreen();
});

test('NULL is italic and the text NULL is not', async () => {
  await renderGrid(createColumnOf(null, 'NULL'));

  const [nullCell, textCell] = screen.getAllByText('NULL');

  expect(nullCell).toHaveStyle({ fontFamily: 'JetBrainsMono-Italic' });
  expect(textCell).toHaveStyle({ fontFamily: 'JetBrainsMono-Regular' });
});

test('a line break is shown as a mark', async () => {
  await renderGrid(createColumnOf('first\r\nsecond'));

  expect(screen.getByText('first¶second')).toBeOnTheScreen();
});

test('a truncated cell says so', async () => {
  await renderGrid({ ...createColumnOf(), rows: [[{ text: 'abc', isTruncated: true }]] });

  expect(screen.getByLabelText('note, row 1: abc, shortened')).toBeOnTheScreen();
});

test('a link cell is underlined', async () => {
  await renderGrid({ ...createGridData(1, 2), isLinkCell: (_rowIndex, columnIndex) => columnIndex === 1 });

  expect(screen.getByRole('link')).toHaveTextContent('c1/0');
  expect(screen.getByText('c1/0')).toHaveStyle({ textDecorationLine: 'underline' });
});

test('a press reports the row and column indexes', async () => {
  const onCellPress = jest.fn();
  await renderGrid({ ...createGridData(3, 2), onCellPress });

  await userEvent.press(screen.getByText('c1/2'));

  expect(onCellPress.mock.calls).toEqual([[2, 1]]);
});

test('the long press is also an accessibility action', async () => {
  const onCellLongPress = jest.fn();
  await renderGrid({ ...createGridData(3, 2), onCellLongPress });

  await fireEvent(screen.getByLabelText('c1, row 3: c1/2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(onCellLongPress.mock.calls).toEqual([[2, 1]]);
});

test('a header reads its type, key and sort direction', async () => {
  await renderGrid({
    columns: [{ name: 'id', typeName: 'int8', isNumeric: true, isPrimaryKey: true }],
    rows: [],
    sort: { columnIndex: 0, direction: 'desc' },
    onHeaderPress: jest.fn(),
  });

  expect(screen.getByRole('button', { name: 'id, int8, primary key, sorted descending' })).toBeOnTheScreen();
});

test('without rows, the header stays above the empty content', async () => {
  await renderGrid({ ...createGridData(0, 2), emptyContent: <Text>No rows</Text> });

  expect(screen.getByRole('heading', { name: 'c1' })).toBeOnTheScreen();
  expect(screen.getByText('No rows')).toBeOnTheScreen();
});
