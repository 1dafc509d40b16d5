import { spawn } from 'node:child_process';
import { startDemoStandIn } from './demoStandIn';
import { getBinaryPath, PROJECT_DIRECTORY } from './packageBinaries';
import { getPreviewPort } from './preview/previewPort';
import { startShopTraffic } from './seed/traffic';
import { TEST_TOKENS } from './standIn/tokens';

const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

const TOKEN_DESCRIPTIONS: Record<keyof typeof TEST_TOKENS, string> = {
  valid: 'full access',
  revoked: 'rejected with 401',
  noProjectList: 'cannot list projects or snippets',
  noKeySecrets: 'cannot reveal the service key',
  readOnlyDatabase: 'cannot write or resume a project',
  noUsageAnalytics: 'cannot read API request counts',
};

/** Starts a package's command, which ends when this process does. */
function startChild(packageName: string, commandArguments: string[]) {
  const child = spawn(process.execPath, [getBinaryPath(packageName), ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    // Vite exits when its standard input closes, so it gets a pipe that stays open.
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  process.on('exit', () => child.kill());
  return child;
}

function printAddresses(standInUrl: string): void {
  const tokenLines = Object.entries(TEST_TOKENS).map(
    ([name, token]) => `  ${token.padEnd(28)}${TOKEN_DESCRIPTIONS[name as keyof typeof TEST_TOKENS]}`,
  );
  console.log(`
Preview    http://127.0.0.1:${getPreviewPort()}
With data  http://127.0.0.1:${getPreviewPort()}/?scenario=subscribed
Stand-in   ${standInUrl}
Metro      http://127.0.0.1:${METRO_PORT}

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

  printAddresses(standInUrl);
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
