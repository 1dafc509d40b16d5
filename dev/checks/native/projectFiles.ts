import { readdirSync, readFileSync } from 'node:fs';

/** File contents by path from the project root. A binary file has empty contents. */
export type ProjectFiles = Map<string, string>;

const CHECKED_DIRECTORIES = ['ios', 'android', 'src/assets', 'src/types', 'src/services', 'dev/phone'];
const CHECKED_FILES = ['app.json', 'package.json', 'src/domain/settings/appVersion.ts'];
/** What CocoaPods, Xcode and Gradle generate, and hidden entries. */
const IGNORED_NAME = /^(Pods|build|xcuserdata|DerivedData|\..*)$/;
const BINARY_FILE = /\.(png|ttf|jar|keystore)$/;

function listDirectoryFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => !IGNORED_NAME.test(entry.name))
    .flatMap(entry => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listDirectoryFiles(path) : [path];
    });
}

/** Reads the files from the working directory, which must be the project root. */
export function readProjectFiles(): ProjectFiles {
  const paths = [...CHECKED_FILES, ...CHECKED_DIRECTORIES.flatMap(listDirectoryFiles)];
  return new Map(paths.map(path => [path, BINARY_FILE.test(path) ? '' : readFileSync(path, 'utf8')]));
}

export function listPaths(files: ProjectFiles, pattern: RegExp): string[] {
  return [...files.keys()].filter(path => pattern.test(path));
}

/** Returns the contents of the one file whose path ends with `pathSuffix`. */
export function getFile(files: ProjectFiles, pathSuffix: string): string {
  const matches = [...files].filter(([path]) => `/${path}`.endsWith(`/${pathSuffix}`));
  if (matches.length !== 1) {
    throw new Error(`Expected 1 file named ${pathSuffix}, found ${matches.length}.`);
  }
  return matches[0]![1];
}
