import {
  foodRows,
  launch,
  onScreen,
  searchField,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';

const BOILED_EGG_ID = 173424;
const COOKED_LENTILS_ID = 172421;

test.beforeEach(({ page }) => launch(page));

test('an everyday match opens its food', async ({ page }) => {
  await searchField(page).fill('eggs');
  await page.getByTestId(`food-match-${BOILED_EGG_ID}`).tap();
  await expect(
    onScreen(page.getByText('Egg, whole, cooked, hard-boiled')),
  ).toBeVisible();
});

test('the Everyday vegan filter lists vegan foods with their servings', async ({
  page,
}) => {
  await searchField(page).fill('lentil');
  await tapButton(page, 'All foods');
  await page.getByRole('radio', { name: 'Everyday vegan' }).tap();
  await expect(page.getByTestId(`food-row-${COOKED_LENTILS_ID}`)).toContainText(
    /17\.9 g.*1 cup|1 cup.*17\.9 g/,
  );
  await expect(foodRows(page).filter({ hasText: 'ham' })).toHaveCount(0);
});

test('a regional name says what else was searched', async ({ page }) => {
  await searchField(page).fill('prawns');
  await expect(page.getByText('Also searched for shrimp')).toBeVisible();
});

test('Did you mean runs the corrected search', async ({ page }) => {
  await searchField(page).fill('chiken breast');
  await tapButton(page, 'Did you mean chicken breast?');
  await expect(searchField(page)).toHaveValue('chicken breast');
  await expect(foodRows(page).first()).toContainText(/chicken.*breast/i);
});

test('matches that the filters hide can be shown', async ({ page }) => {
  await page.getByRole('radio', { name: 'Poultry' }).tap();
  await searchField(page).fill('tempeh');
  await tapButton(page, 'Show 2 matching foods');
  await expect(foodRows(page)).toHaveText([/Tempeh/, /Tempeh/]);
});

test('the result count is a live region', async ({ page }) => {
  await searchField(page).fill('tempeh');
  await expect(page.getByRole('status')).toHaveText('2 foods');
});

test('a search over 200 characters shows the limit', async ({ page }) => {
  await searchField(page).fill('tofu '.repeat(2000));
  await expect(page.getByRole('alert')).toContainText('at most 200 characters');
});
