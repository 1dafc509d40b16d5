import type { Page } from '@playwright/test';
import { PROJECT_STATUSES } from '../../dev/standIn/types';
import { TEST_TOKENS } from '../../dev/standIn/tokens';
import {
  addProject,
  openSwitcher,
  setBillingOutcome,
  submitCredentials,
  swipeLeft,
} from '../support/accountActions';
import { captureScreen, expect, test } from '../support/screenshots';

const LONG_LABEL = 'Northern warehouse fulfilment production';

async function openPaywall(page: Page) {
  await openSwitcher(page);
  await page.getByRole('button', { name: 'Add project' }).click();
}

test('Welcome and Add Connection', async ({ page, openApp, standIn }) => {
  const project = await standIn.createProject({ name: 'staging' });
  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused);
  await openApp({ scenario: 'fresh' });
  await expect(page.getByText('Your database,')).toBeVisible();
  await captureScreen(page, 'welcome', { includesNarrow: true });

  await page.getByRole('button', { name: 'Add project' }).click();
  await captureScreen(page, 'add-connection', { includesNarrow: true });

  await submitCredentials(page, { label: '', token: 'sb_secret_example' });
  await captureScreen(page, 'add-connection-invalid');

  await submitCredentials(page, { token: TEST_TOKENS.revoked });
  await expect(page.getByText('Token rejected')).toBeVisible();
  await captureScreen(page, 'add-connection-rejected');

  await submitCredentials(page, { token: TEST_TOKENS.noProjectList });
  await expect(page.getByLabel('Project URL or ref')).toBeVisible();
  await captureScreen(page, 'add-connection-project-ref');

  await page.getByRole('button', { name: 'Back' }).click();
  await submitCredentials(page, { token: TEST_TOKENS.valid });
  await expect(page.getByRole('button', { name: /^shop/ })).toBeVisible();
  await captureScreen(page, 'add-connection-projects', { includesNarrow: true });
});

test('Paywall', async ({ page, openApp }) => {
  await openApp({ scenario: 'free' });
  await setBillingOutcome(page, 'refused');
  await openPaywall(page);
  await expect(page.getByText('Prices could not be loaded')).toBeVisible();
  await captureScreen(page, 'paywall-no-prices');

  await setBillingOutcome(page, 'pending');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Save 33%')).toBeVisible();
  await captureScreen(page, 'paywall', { includesNarrow: true });

  await page.getByRole('button', { name: 'Subscribe' }).click();
  await captureScreen(page, 'paywall-pending');

  await setBillingOutcome(page, 'refused');
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await captureScreen(page, 'paywall-refused');
});

test('Paywall while prices load', async ({ page, openApp }) => {
  await openApp({ scenario: 'free' });
  await setBillingOutcome(page, 'timeout');
  await openPaywall(page);
  await captureScreen(page, 'paywall-loading');
});

test('Connection switcher', async ({ page, openApp, standIn }) => {
  const project = await standIn.createProject({ name: 'warehouse' });
  await openApp();
  await openSwitcher(page);
  await addProject(page, { label: LONG_LABEL, projectName: project.name });
  await openSwitcher(page);
  await captureScreen(page, 'switcher', { includesNarrow: true });

  await swipeLeft(page, page.getByRole('radio', { name: /^Acme Store/ }));
  await captureScreen(page, 'switcher-swiped');

  await page.getByRole('button', { name: 'Edit label' }).click();
  await captureScreen(page, 'switcher-edit-label');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Options for Acme Store' }).click();
  await captureScreen(page, 'switcher-menu');

  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'switcher-delete', { includesNarrow: true });

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Options for Acme Store' }).click();
  await page.getByRole('button', { name: 'Update token' }).click();
  await captureScreen(page, 'update-token');
});

test('Settings with a subscription', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings', { includesNarrow: true });

  await page.getByRole('button', { name: /^Clear cache/ }).click();
  await captureScreen(page, 'settings-clear-cache');

  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await page.getByText('Version').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');

  await page.getByRole('button', { name: 'Privacy policy' }).click();
  await captureScreen(page, 'privacy-policy');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Licences' }).click();
  await captureScreen(page, 'licences');

  await page.getByRole('button', { name: /^Poppins/ }).click();
  await captureScreen(page, 'licences-text');
});

test('Settings on the free plan', async ({ page, openApp }) => {
  await openApp({ scenario: 'free' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await captureScreen(page, 'settings-free', { includesNarrow: true });
});
