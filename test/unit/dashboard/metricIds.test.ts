import fc from 'fast-check';
import { createTableChartId, parseTableChartId } from '../../../src/domain/metrics/metricIds';

const nameArbitrary = fc.string({ unit: 'binary', minLength: 1 });
const tableArbitrary = fc.record({ schema: nameArbitrary, name: nameArbitrary });

test('a dot in a name does not give two tables one chart id', () => {
  expect(createTableChartId({ schema: 'a.b', name: 'c' })).toBe('tableRows.a-2e-b.c');
  expect(createTableChartId({ schema: 'a', name: 'b.c' })).toBe('tableRows.a.b-2e-c');
});

test('any table name can be read back from its chart id', () => {
  fc.assert(
    fc.property(tableArbitrary, table => {
      expect(parseTableChartId(createTableChartId(table))).toEqual(table);
    }),
    { seed: 1 },
  );
});

test('a chart id needs no escaping in a deep link', () => {
  fc.assert(
    fc.property(tableArbitrary, table => {
      expect(createTableChartId(table)).toMatch(/^[\w.-]+$/);
    }),
    { seed: 1 },
  );
});

test('the id of another chart names no table', () => {
  expect(parseTableChartId('dbSize')).toBeNull();
});
