import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import BlobUtil from 'react-native-blob-util';
import { createFileService } from '../../../src/services/native/createFileService';

jest.mock('react-native-share', () => ({}));
jest.mock('react-native-blob-util', () => {
  const {
    existsSync,
    mkdirSync,
    readFileSync,
    readdirSync,
    rmSync,
    statSync,
    writeFileSync,
  } = require('node:fs');
  function getStat(path) {
    const stat = statSync(path);
    return { path, size: String(stat.size), type: stat.isDirectory() ? 'directory' : 'file' };
  }
  return {
    config: jest.fn(),
    fs: {
      dirs: {},
      exists: async path => existsSync(path),
      lstat: async path => readdirSync(path).map(name => getStat(`${path}/${name}`)),
      mkdir: async path => mkdirSync(path, { recursive: true }),
      readFile: async (path, encoding) => readFileSync(path, encoding),
      unlink: async path => rmSync(path, { recursive: true }),
      writeFile: async (path, text) => writeFileSync(path, text),
    },
  };
});

const LOCATION = { connectionId: 'shop', fileName: 'a 1#.txt' };
const REQUEST = { ...LOCATION, url: 'https://storage.test/a', headers: {}, timeoutMs: 30_000 };

/** The download writes `body`, then ends with `status`. Without a status it stalls until it is cancelled. */
function setResponse({ status, body, onStart }) {
  BlobUtil.config.mockImplementation(({ path }) => ({
    fetch() {
      let cancel;
      const download = new Promise((resolve, reject) => {
        cancel = () => reject(new Error('canceled'));
        fs.writeFileSync(path, body);
        if (status) {
          resolve({ info: () => ({ status }) });
        }
      });
      Promise.resolve().then(onStart);
      return Object.assign(download, { cancel, progress: jest.fn() });
    },
  }));
}

function readUri(uri) {
  return fs.readFileSync(fileURLToPath(uri), 'utf8');
}

let files;
beforeEach(() => {
  BlobUtil.fs.dirs.CacheDir = fs.mkdtempSync(`${tmpdir()}/rowlight-files-`);
  files = createFileService();
});
afterEach(() => fs.rmSync(BlobUtil.fs.dirs.CacheDir, { recursive: true }));

test('a download resolves with the URI of its content', async () => {
  setResponse({ status: 200, body: 'content' });

  expect(readUri((await files.downloadFile(REQUEST)).uri)).toBe('content');
});

test('a refused download returns its body and leaves no file', async () => {
  setResponse({ status: 403, body: 'denied' });

  expect(await files.downloadFile(REQUEST)).toEqual({ ok: false, status: 403, body: 'denied' });
  expect(await files.getCacheSizeBytes()).toBe(0);
});

test('an aborted download leaves no partial file', async () => {
  const controller = new AbortController();
  setResponse({ body: 'partial', onStart: () => controller.abort() });

  await expect(files.downloadFile({ ...REQUEST, signal: controller.signal })).rejects.toThrow('canceled');
  expect(await files.getCacheSizeBytes()).toBe(0);
});

test('a stalled download is cancelled at its timeout', async () => {
  setResponse({ body: 'partial' });

  await expect(files.downloadFile({ ...REQUEST, timeoutMs: 1 })).rejects.toThrow('exceeded timeoutMs (1)');
});

test('files with equal names keep their own content', async () => {
  const uris = await Promise.all([
    files.writeTextFile(LOCATION, 'one'),
    files.writeTextFile(LOCATION, 'two'),
  ]);

  expect(uris.map(readUri)).toEqual(['one', 'two']);
});

test("removing a connection's files keeps those of other connections", async () => {
  await files.writeTextFile(LOCATION, '12345');
  await files.writeTextFile({ ...LOCATION, connectionId: 'blog' }, '123');

  await files.removeCachedFiles('shop');

  expect(await files.getCacheSizeBytes()).toBe(3);
});

test("a launch's first file replaces the files of earlier launches", async () => {
  await files.writeTextFile(LOCATION, '12345');

  await createFileService().writeTextFile(LOCATION, '12');

  expect(await files.getCacheSizeBytes()).toBe(2);
});
