import { getFileKind } from '../../../src/domain/buckets/fileTypes';

test.each([
  ['avatar', 'image/png', 'image'],
  ['photo.txt', 'image/jpeg', 'image'],
  ['export', 'Text/CSV; charset=utf-8', 'csv'],
  ['map', 'application/geo+json', 'json'],
  ['logo.svg', 'image/svg+xml', 'text'],
  ['scan.tiff', 'image/tiff', 'other'],
])('the content type decides for %s stored as %s', (name, contentType, expectedKind) => {
  expect(getFileKind({ name, contentType })).toBe(expectedKind);
});

test.each([
  ['PHOTO.JPG', 'application/octet-stream', 'image'],
  ['photo.png', 'text/plain;charset=UTF-8', 'image'],
  ['orders.csv', 'application/vnd.ms-excel', 'csv'],
  ['orders.xls', 'application/vnd.ms-excel', 'other'],
  ['data.json', null, 'json'],
  ['LICENCE', 'text/plain', 'text'],
  ['file.constructor', null, 'other'],
])('the extension decides for %s with the generic type %s', (name, contentType, expectedKind) => {
  expect(getFileKind({ name, contentType })).toBe(expectedKind);
});
