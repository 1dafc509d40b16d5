import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Scenario } from '../../dev/scenarios/scenarioNames';
import { startStandIn, type StandIn, type TestProject } from './standIn';

interface OpenOptions {
  scenario?: Scenario;
  /** Without it, the connection is to the shop. */
  project?: { name: string };
  path?: string;
}

interface TestFixtures {
  openApp(options?: OpenOptions): Promise<void>;
}

interface WorkerFixtures {
  shopCustomerCount: number;
  standIn: StandIn;
  /** Shared by the tests of a worker. A test that changes data creates a project of its own. */
  shop: TestProject;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  standIn: [
    async ({}, provide) => {
      const standIn = await startStandIn();
      await provide(standIn);
      await standIn.stop();
    },
    { scope: 'worker' },
  ],

  shopCustomerCount: [60, { scope: 'worker', option: true }],

  shop: [
    async ({ standIn, shopCustomerCount }, provide) =>
      provide(await standIn.createShopProject({ customerCount: shopCustomerCount })),
    { scope: 'worker', timeout: 120_000 },
  ],

  openApp: async ({ page, standIn, shop }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await standIn.reset();
    await page.addInitScript(url => Object.assign(window, { rowlightStandInUrl: url }), standIn.url);

    await provide(async ({ scenario = 'subscribed', project = shop, path = '/' } = {}) => {
      await page.goto(`${path}?scenario=${scenario}${project === shop ? '' : `&project=${project.name}`}`);
      await page.waitForFunction(() => Boolean((window.frames[0] ?? window).rowlightPreview), undefined, {
        timeout: 90_000,
      });
    });

    expect(pageErrors).toEqual([]);
  },
});

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(value => window.rowlightPreview!.services.networkStatus.setOnline(value), isOnline);
}

export { expect };
