import {
  foodRows,
  launch,
  openTab,
  searchField,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getOption, launchReference } from './support/reference';

/** Asserts that `link` opens Food detail, and that Back returns to `link`. */
async function expectRoundTrip(page, link) {
  await link.tap();
  await expect(page.getByTestId('full-nutrition')).toBeVisible();
  await expect(link).toBeHidden();
  await tapButton(page, 'Back');
  await expect(link).toBeVisible();
}

test('opens from a search on Foods and returns to it', async ({ page }) => {
  await launch(page);
  await searchField(page).fill('tempeh');
  await expectRoundTrip(
    page,
    foodRows(page).filter({ hasText: 'Tempeh, cooked' }),
  );
});

test('opens from a meal on Plan and returns to it', async ({ page }) => {
  await launch(page);
  await openTab(page, 'plan');
  await expectRoundTrip(
    page,
    page.getByTestId('plan-meal-snack').getByRole('button'),
  );
});

test('opens from an ingredient on Recipes and returns to it', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'recipes');
  await page.getByRole('button', { name: /^Lemon chicken/ }).tap();
  await expectRoundTrip(
    page,
    page.getByRole('button', { name: /^Chicken breast, raw/ }),
  );
});

test('opens from a favourite on Lists and returns to it', async ({ page }) => {
  await launch(page);
  await foodRows(page).first().tap();
  await tapButton(page, 'Add to favourites');
  await tapButton(page, 'Back');
  await openTab(page, 'lists');
  await expectRoundTrip(page, foodRows(page.getByTestId('favourites-list')));
});

test('opens from the daily reference on Tools and returns to it', async ({
  page,
}) => {
  await launchReference(page);
  await getOption(page, 'Man').tap();
  await expectRoundTrip(
    page,
    page.getByTestId('example-day').getByRole('button').first(),
  );
});

test('is hidden while another tab is selected', async ({ page }) => {
  await launch(page);
  await foodRows(page).first().tap();
  await expect(page.getByTestId('food-detail')).toBeVisible();
  await openTab(page, 'tools');
  await expect(page.getByTestId('food-detail')).toBeHidden();
});
