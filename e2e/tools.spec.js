import { launch, openTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getOption, launchReference } from './support/reference';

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
