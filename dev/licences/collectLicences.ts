import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FONT_DIRECTORY = 'src/assets/fonts';
const FONT_LICENCE_SUFFIX = '-LICENSE.txt';

/** Joins hard-wrapped lines and drops rules, so that the text wraps at the width of a phone. */
function readLicenceText(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/^-{4,}\s*$/gm, '')
    .trim()
    .split(/\r?\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readLibraryLicence(name: string) {
  const directory = join('node_modules', name);
  const type: string = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')).license;
  const fileName = readdirSync(directory)
    .sort()
    .find(candidate => /^licen[cs]e/i.test(candidate));
  const text = fileName ? readLicenceText(join(directory, fileName)) : `Published under the ${type} licence.`;
  return { name, type, text };
}

/** Reads the licences of the bundled fonts and of the `dependencies` in package.json. */
export function collectLicences() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const fonts = readdirSync(FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith(FONT_LICENCE_SUFFIX))
    .sort()
    .map(fileName => ({
      name: fileName.replace(FONT_LICENCE_SUFFIX, ''),
      type: 'OFL-1.1',
      text: readLicenceText(join(FONT_DIRECTORY, fileName)),
    }));
  return { fonts, libraries: Object.keys(dependencies).sort().map(readLibraryLicence) };
}
