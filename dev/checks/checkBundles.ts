import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { formatBytes } from '../../src/utils/formatNumber';
import { getBinaryPath, PROJECT_DIRECTORY } from '../packageBinaries';
import { TEST_TOKENS } from '../standIn/tokens';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundles');
const RELEASE_SOURCE_PATTERN = /^(src\/|node_modules\/|index\.js$|app\.json$|package\.json$)/;
const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Metro writes one section for each module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    getBinaryPath('react-native'),
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermes-compiler has no hermesc for platform=${process.platform}.`);
  }
  const hermescPath = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', binary);
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

/** Returns the project-relative path of every module in the bundle, as its source map lists them. */
function listModulePaths(bundlePath: string): string[] {
  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sections
    .flatMap(section => section.map.sources)
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'));
}

function checkBundleContents(bundlePath: string): void {
  const modulePaths = listModulePaths(bundlePath);
  if (!modulePaths.includes('src/App.tsx')) {
    throw new Error(
      `The source map of ${bundlePath} does not list src/App.tsx, so its modules cannot be checked.`,
    );
  }
  const bundleText = readFileSync(bundlePath, 'utf8');
  const findings = [
    ...modulePaths.filter(modulePath => !RELEASE_SOURCE_PATTERN.test(modulePath)),
    ...Object.values(TEST_TOKENS).filter(token => bundleText.includes(token)),
  ];
  if (findings.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${findings.join(', ')}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  checkBundleContents(bundlePath);
  compileBundle(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${formatBytes(statSync(bytecodePath).size)} of bytecode, nothing from dev/ or test/`,
  );
}
