import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { startDemoStandIn } from './demoStandIn';
import { getBinaryPath, PROJECT_DIRECTORY } from './packageBinaries';
import { getPreviewPort } from './preview/previewPort';
import { startShopTraffic } from './seed/traffic';
import { TEST_TOKENS } from './standIn/tokens';

const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';
const METRO_URL = `http://localhost:${METRO_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${getPreviewPort()}`;
const POLL_INTERVAL_MS = 250;

const TOKEN_DESCRIPTIONS: Record<keyof typeof TEST_TOKENS, string> = {
  valid: 'full access',
  revoked: 'rejected with 401',
  noProjectList: 'cannot list projects or snippets',
  noKeySecrets: 'cannot reveal the service key',
  readOnlyDatabase: 'cannot write or resume a project',
  noUsageAnalytics: 'cannot read API request counts',
};

/** Starts a package's command, which ends when this process does. */
function startChild(packageName: string, commandArguments: string[]): ChildProcess {
  const child = spawn(process.execPath, [getBinaryPath(packageName), ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    // Vite exits when its standard input closes, so it gets a pipe that stays open.
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  // Vite outlives SIGTERM while it is optimising dependencies.
  process.on('exit', () => child.kill('SIGKILL'));
  return child;
}

/** Resolves when `url` answers, or when `child`, which should serve it, has ended. */
async function waitUntilServing(url: string, child: ChildProcess): Promise<void> {
  while (child.exitCode === null && child.signalCode === null && !(await fetch(url).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function printAddresses(standInUrl: string): void {
  const tokenLines = Object.entries(TEST_TOKENS).map(
    ([name, token]) => `  ${token.padEnd(28)}${TOKEN_DESCRIPTIONS[name as keyof typeof TEST_TOKENS]}`,
  );
  console.log(`
Preview    ${PREVIEW_URL}
With data  ${PREVIEW_URL}/?scenario=subscribed
Stand-in   ${standInUrl}
Metro      ${METRO_URL}

Test tokens
${tokenLines.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  // A signal's default action would skip the exit listeners that stop the children.
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, () => process.exit(0)));

  const standInUrl = await startDemoStandIn();
  startShopTraffic();

  const preview = startChild('vite', ['--config', 'dev/preview/vite.config.mts', '--logLevel', 'warn']);
  preview.on('exit', exitCode => process.exit(exitCode ?? 1));

  const metro = startChild('react-native', ['start', '--port', METRO_PORT, '--no-interactive']);
  metro.on('exit', () => console.warn('Metro stopped. The preview and the stand-in keep running.'));

  await Promise.all([waitUntilServing(PREVIEW_URL, preview), waitUntilServing(`${METRO_URL}/status`, metro)]);
  printAddresses(standInUrl);
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
