import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Returns the script behind a package's command. Running it with Node leaves no shell between us and the process. */
export function getBinaryPath(packageName: string): string {
  const packageDirectory = path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
  const manifest = JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
  return path.join(packageDirectory, manifest.bin[packageName]);
}
