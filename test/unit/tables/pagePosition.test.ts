import { getPagePosition } from '../../../src/domain/tables/pagePosition';

function createPage(pageIndex: number, rowCount: number) {
  return { view: { page: pageIndex }, rows: Array.from({ length: rowCount }, () => []) };
}

test.each([
  [{ count: 4210, precision: 'exact' }, '4,210'],
  [{ count: 50000, precision: 'lowerBound' }, '50,000+'],
  [{ count: 126041, precision: 'estimate' }, 'about 126K'],
])('the total %j reads %s', (total, expectedText) => {
  expect(getPagePosition(createPage(0, 50), total)).toEqual({
    range: '1–50',
    total: expectedText,
    hasNextPage: true,
  });
});

test('a full page that ends at the exact total is the last', () => {
  expect(getPagePosition(createPage(1, 50), { count: 100, precision: 'exact' }).hasNextPage).toBe(false);
});

test('a total below the last row number is left out and does not end the paging', () => {
  expect(getPagePosition(createPage(2, 50), { count: 120, precision: 'exact' })).toEqual({
    range: '101–150',
    total: null,
    hasNextPage: true,
  });
});
