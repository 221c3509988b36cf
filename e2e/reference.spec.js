import { launch, openFood, openTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getOption,
  getPregnancySwitch,
  getReadout,
  getReferenceCard,
  getSuggestions,
  getSummary,
  launchReference,
} from './support/reference';

const CHICKEN_BREAST_ID = 171477;

test('9. Daily reference', async ({ page }) => {
  await launchReference(page);
  await getOption(page, 'Woman').tap();
  await expect(getReadout(page)).toHaveText('46 g');
  await getPregnancySwitch(page).tap();
  await expect(getReadout(page)).toHaveText('71 g');
  await getOption(page, 'Man').tap();
  await expect(getReadout(page)).toHaveText('56 g');
  await expect(getPregnancySwitch(page)).toBeHidden();
});

test('every setting of the screen survives a restart', async ({ page }) => {
  const shareSwitch = page.getByRole('switch', {
    name: 'Show calculator’s share',
  });
  await launchReference(page);
  await getOption(page, 'Woman').tap();
  await getPregnancySwitch(page).tap();
  await shareSwitch.tap();
  await getOption(page, 'Vegan').tap();
  // Writes are serialised, so the settings are stored once this later write has finished.
  await tapButton(page, 'Open in calculator');
  await expect(page.getByText('Opened the vegan set')).toBeVisible();

  await launchReference(page);
  await expect(getReadout(page)).toHaveText('71 g');
  await expect(shareSwitch).not.toBeChecked();
  await expect(getOption(page, 'Vegan')).toBeChecked();
});

test('tapped suggestions fill the bar, one segment per food', async ({
  page,
}) => {
  await launchReference(page);
  await getOption(page, 'Man').tap();
  await page.getByRole('button', { name: /^Add Chicken breast/ }).tap();
  await page.getByRole('button', { name: /^Add Lentils/ }).tap();

  const card = getReferenceCard(page);
  await expect(card).toContainText('79% covered');
  await expect(card.getByTestId('bar-segment')).toHaveCount(2);
  await expect(card.getByTestId('legend-row')).toHaveText([
    /^Chicken breast, roasted\s*\(85 g\)\s*26.4 g$/,
    /^Lentils, cooked\s*\(198 g\)\s*17.9 g$/,
    /^To go\s*11.8 g$/,
  ]);
});

test('a starred food becomes the first suggestion', async ({ page }) => {
  await launchReference(page);
  await getOption(page, 'Man').tap();
  await openTab(page, 'foods');
  await openFood(page, 'sardine atlantic', 175139);
  await tapButton(page, 'Add to favourites');
  await openTab(page, 'tools');
  await expect(getSuggestions(page).first()).toHaveAccessibleName(
    /^Add Sardines, canned in oil, favourite/,
  );
});

test('a set opens in the calculator, and Undo restores the previous lines', async ({
  page,
}) => {
  await launchReference(page);
  await getOption(page, 'Man').tap();
  await page.getByRole('button', { name: /^Add Lentils/ }).tap();
  await expect(page.getByTestId('example-total')).toContainText('61.0 g');

  await tapButton(page, 'Open in calculator');
  await expect(getSummary(page)).toContainText('61.0 g');
  await tapButton(page, 'Undo');
  await expect(getSummary(page)).toContainText('17.9 g');
});

test('a weight from BMI adds a second line and leaves the headline', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'tools');
  await tapButton(page, 'BMI');
  await page.getByRole('textbox', { name: 'Weight' }).fill('81');
  await tapButton(page, 'Back');
  await tapButton(page, 'Daily protein reference');
  await getOption(page, 'Man').tap();
  await expect(getReferenceCard(page)).toContainText(
    'For your weight (81 kg), 0.8 g per kg is 65 g',
  );
  await expect(getReadout(page)).toHaveText('56 g');
});

test('the Foods pill opens the reference and shows the choice', async ({
  page,
}) => {
  await launch(page);
  await tapButton(page, 'Daily reference');
  await getOption(page, 'Woman').tap();
  await tapButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: /^Daily reference/ }),
  ).toHaveText('46 g a day');
});

test('screens open in other tabs follow a change of choice', async ({
  page,
}) => {
  await launchReference(page);
  await getOption(page, 'Man').tap();
  await openTab(page, 'foods');
  await openFood(page, 'chicken breast roasted', CHICKEN_BREAST_ID);
  await openTab(page, 'recipes');
  await page
    .getByTestId(/^recipe-card-/)
    .first()
    .tap();
  await openTab(page, 'plan');
  await expect(getSummary(page)).toContainText('of your 56 g a day');

  await openTab(page, 'tools');
  await getOption(page, 'Woman').tap();
  await tapButton(page, 'Open the calculator');
  for (const tab of ['foods', 'recipes', 'plan', 'tools']) {
    await openTab(page, tab);
    await expect(getSummary(page)).toContainText('of your 46 g a day');
  }
});
