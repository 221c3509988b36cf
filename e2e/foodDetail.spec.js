import { DISCLAIMER } from '../src/constants/wording';
import {
  launch,
  onScreen,
  openChicken,
  runSql,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';

const OFFLINE_MESSAGE = 'Full nutrition needs a connection';
const ERROR_MESSAGE = "Couldn't load details";

const getDetail = page => onScreen(page.getByTestId('food-detail'));
const getProteinRow = page => page.getByTestId('nutrient-203');
const getEnergyRow = page => page.getByTestId('nutrient-208');
const getSkeleton = page =>
  page.getByTestId('full-nutrition').getByRole('progressbar');

async function launchChicken(page, query) {
  await launch(page, query);
  await openChicken(page);
}

async function selectServing(page, name) {
  await page.getByRole('button', { name: /^Serving/ }).tap();
  await page.getByRole('radio', { name }).tap();
}

test('4. Offline detail', async ({ page, context }) => {
  await launch(page);
  await context.setOffline(true);
  await page.getByTestId('food-row-174276').tap();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(page.getByTestId('readout')).toHaveText('88.3 g');
  await expect(page.getByTestId('protein-summary')).toContainText(
    'Energy335 kcalFat3.4 gCarbs0.0 gFibre0.0 g',
  );
});

test('5. Online detail', async ({ page }) => {
  await launchChicken(page);
  await expect(getProteinRow(page)).toHaveText('Protein31.0 g');
  await selectServing(page, '1 cup, chopped or diced (140 g)');
  await expect(getProteinRow(page)).toHaveText('Protein43.4 g');
  await expect(getEnergyRow(page)).toHaveText('Energy231 kcal');
});

test('shows the usual serving, the rank and the disclaimer offline', async ({
  page,
}) => {
  await launchChicken(page, '?source=offline');
  for (const text of [
    OFFLINE_MESSAGE,
    '3 oz (85 g): 26.4 g protein',
    '12th of 383 foods',
    DISCLAIMER,
  ])
    await expect(getDetail(page)).toContainText(text);
});

test('loads by itself when the connection returns', async ({
  page,
  context,
}) => {
  await launch(page);
  await context.setOffline(true);
  await page.getByTestId('food-row-174276').tap();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await context.setOffline(false);
  await expect(getProteinRow(page)).toHaveText('Protein88.3 g');
});

test('shows a cached food offline after a restart', async ({ page }) => {
  await launchChicken(page);
  await expect(getProteinRow(page)).toBeVisible();
  await launchChicken(page, '?source=offline');
  await expect(getProteinRow(page)).toHaveText('Protein31.0 g');
});

test("shows the serving's share of the daily reference", async ({ page }) => {
  await launch(page);
  await runSql(page, `INSERT INTO settings VALUES ('sex', '"man"')`);
  await launchChicken(page);
  await selectServing(page, '1 cup');
  await expect(page.getByTestId('serving-share')).toContainText('78%');
});

test('a long section is collapsed until it is tapped', async ({ page }) => {
  await launchChicken(page);
  const header = page.getByRole('button', { name: /^Minerals/ });
  const sodiumRow = page.getByTestId('nutrient-307');
  await expect(header).toHaveAttribute('aria-expanded', 'false');
  await expect(sodiumRow).toBeHidden();
  await header.tap();
  await expect(sodiumRow).toHaveText('Sodium74 mg');
});

test('Calculate opens the calculator with the selected serving', async ({
  page,
}) => {
  await launchChicken(page);
  await selectServing(page, '1 cup');
  await tapButton(page, 'Calculate');
  await expect(onScreen(page.getByTestId('readout'))).toHaveText('43.4 g');
});

test('?source=slow shows a skeleton and then a timeout', async ({ page }) => {
  await page.clock.install();
  await launchChicken(page, '?source=slow');
  await expect(getSkeleton(page)).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(page.getByText(ERROR_MESSAGE)).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(getDetail(page)).toContainText('USDA took too long');
});

for (const [mode, cause] of [
  ['error', 'USDA had a problem'],
  ['429', 'too many requests'],
]) {
  test(`?source=${mode} shows the error and its cause`, async ({ page }) => {
    await launchChicken(page, `?source=${mode}`);
    await expect(page.getByText(ERROR_MESSAGE)).toBeVisible();
    await expect(getDetail(page)).toContainText(cause);
    await expect(page.getByTestId('readout')).toHaveText('31.0 g');
  });
}

test('Retry while offline shows the offline message again', async ({
  page,
}) => {
  await launchChicken(page, '?source=offline');
  const firstMessage = await page.getByText(OFFLINE_MESSAGE).elementHandle();
  await tapButton(page, 'Retry');
  await firstMessage.waitForElementState('hidden');
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
});

test.describe('the switch panel', () => {
  test.use({ viewport: { width: 1200, height: 900 }, isMobile: false });

  test('is outside the phone frame', async ({ page }) => {
    await launch(page);
    const panel = page.getByRole('complementary');
    await expect(panel).toBeInViewport({ ratio: 1 });
    const frame = await page.locator('#root').boundingBox();
    expect((await panel.boundingBox()).x).toBeGreaterThan(
      frame.x + frame.width,
    );
  });

  test('Retry loads the table after a switch to Normal', async ({ page }) => {
    await launchChicken(page, '?source=error');
    await expect(page.getByText(ERROR_MESSAGE)).toBeVisible();
    await page.getByLabel('Normal').check();
    await tapButton(page, 'Retry');
    await expect(getProteinRow(page)).toHaveText('Protein31.0 g');
    await expect(page.getByText(ERROR_MESSAGE)).toBeHidden();
  });

  for (const [buttonName, expectedRowCount] of [
    ['Expire the cache', 1],
    ['Empty the cache', 0],
  ]) {
    test(`${buttonName} forces a new request`, async ({ page }) => {
      await launchChicken(page);
      await expect(getProteinRow(page)).toBeVisible();
      await tapButton(page, 'Back');
      await tapButton(page, buttonName);
      await page.getByLabel('HTTP error').check();
      await openChicken(page);
      await expect(page.getByText(ERROR_MESSAGE)).toBeVisible();
      await expect(getProteinRow(page)).toHaveCount(expectedRowCount);
    });
  }
});
