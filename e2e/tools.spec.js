import AxeBuilder from '@axe-core/playwright';
import { launch, openTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getOption,
  getPregnancySwitch,
  getSuggestions,
  launchReference,
} from './support/reference';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.filter(({ impact }) =>
    ['serious', 'critical'].includes(impact),
  );
}

test("Tools shows the reference and the calculator's share of it", async ({
  page,
}) => {
  await launchReference(page);
  await getOption(page, 'Man').tap();
  await page.getByRole('button', { name: /^Add Chicken breast/ }).tap();
  await tapButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: 'Daily protein reference' }),
  ).toHaveText(/Adult men\s*56 g\s*47% covered\s*26.4 g in the calculator/);
});

test('About opens the licence of a credited work', async ({ page }) => {
  await launch(page);
  await openTab(page, 'tools');
  await tapButton(page, 'About');
  await page.getByRole('button', { name: /^Noto emoji/ }).tap();
  await expect(page.getByRole('dialog')).toContainText(
    'TERMS AND CONDITIONS FOR USE',
  );
  await tapButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the reference, Tools and About have no serious axe violations', async ({
  page,
}) => {
  await launchReference(page);
  await getOption(page, 'Woman').tap();
  await getPregnancySwitch(page).tap();
  await getSuggestions(page).first().tap();
  // axe would otherwise measure the toast's contrast during its fade-in.
  await expect(page.getByTestId('toast')).toHaveCSS('opacity', '1');
  expect(await findSeriousViolations(page)).toEqual([]);
  await tapButton(page, 'Back');
  expect(await findSeriousViolations(page)).toEqual([]);
  await tapButton(page, 'About');
  expect(await findSeriousViolations(page)).toEqual([]);
});
