import { launch, onScreen, openTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { expectGroceryLabels, getGroceryRow } from './support/grocery';
import { getOption, getReadout } from './support/reference';

const LEMON_CHICKEN_ID = 14;
const OVERNIGHT_OATS_ID = 5;
const CHICKEN_TIKKA_ID = 21;

const getCards = page => onScreen(page.getByTestId(/^recipe-card-/));
const getSearchField = page =>
  page.getByRole('textbox', { name: 'Search recipes' });
const openRecipe = (page, recipeId) =>
  page.getByTestId(`recipe-card-${recipeId}`).tap();

async function addRecipeToGrocery(page, recipeId) {
  await openRecipe(page, recipeId);
  await tapButton(page, 'Add ingredients to grocery');
}

test.beforeEach(async ({ page }) => {
  await launch(page);
  await openTab(page, 'recipes');
});

test('12. Recipe to grocery', async ({ page }) => {
  await addRecipeToGrocery(page, LEMON_CHICKEN_ID);
  await expect(page.getByTestId('toast')).toContainText('12 ingredients added');
  const ingredientRows = page.getByTestId(/^ingredient-/);
  await expect(ingredientRows).toHaveCount(12);
  const ingredientNames = await ingredientRows.evaluateAll(rows =>
    rows.map(row => row.ariaLabel.split('. ')[0]),
  );
  await tapButton(page, 'View grocery list');
  await expectGroceryLabels(page, ingredientNames);
});

test('recipes with 200 g and 300 g of yogurt give one row of 500 g', async ({
  page,
}) => {
  await addRecipeToGrocery(page, OVERNIGHT_OATS_ID);
  await tapButton(page, 'Back');
  await addRecipeToGrocery(page, CHICKEN_TIKKA_ID);
  await tapButton(page, 'View grocery list');
  await expect(getGroceryRow(page, 'Greek yogurt, fat-free')).toContainText(
    '500 g',
  );
});

test('a double tap adds the amounts once', async ({ page }) => {
  await openRecipe(page, LEMON_CHICKEN_ID);
  await page
    .getByRole('button', { name: 'Add ingredients to grocery' })
    .dblclick();
  await expect(getGroceryRow(page, 'Chicken breast, raw')).toContainText(
    '300 g',
  );
});

test('a later visit adds the amounts again', async ({ page }) => {
  await addRecipeToGrocery(page, LEMON_CHICKEN_ID);
  await tapButton(page, 'Back');
  await addRecipeToGrocery(page, LEMON_CHICKEN_ID);
  await tapButton(page, 'View grocery list');
  await expect(getGroceryRow(page, 'Chicken breast, raw')).toContainText(
    '600 g',
  );
});

test('all 24 recipes are listed, highest protein first', async ({ page }) => {
  await expect(getCards(page)).toHaveCount(24);
  const cardTexts = await getCards(page).allTextContents();
  const proteinValues = cardTexts.map(text =>
    Number(text.match(/([\d.]+) g protein/)[1]),
  );
  expect(proteinValues).toEqual(proteinValues.toSorted((a, b) => b - a));
});

test('a search matches ingredients as well as titles', async ({ page }) => {
  await getSearchField(page).fill('broccoli');
  await expect(getCards(page)).toHaveText([
    /Lemon chicken/,
    /Beef and broccoli/,
  ]);
});

test('a new search scrolls to the first result', async ({ page }) => {
  await page
    .getByTestId(`recipe-card-${OVERNIGHT_OATS_ID}`)
    .scrollIntoViewIfNeeded();
  await getSearchField(page).fill('garlic');
  await expect(getCards(page).first()).toBeInViewport({ ratio: 1 });
});

test('the empty state leads back to all recipes', async ({ page }) => {
  await getSearchField(page).fill('zzzz');
  await expect(
    page.getByRole('heading', { name: 'No recipes match' }),
  ).toBeVisible();
  await tapButton(page, 'Show all recipes');
  await expect(page.getByTestId('recipe-count')).toHaveText('24 recipes');
});

test('a misspelt search offers a correction', async ({ page }) => {
  await getSearchField(page).fill('samlon');
  await tapButton(page, 'Did you mean salmon?');
  await expect(getCards(page)).toHaveText([/Roast salmon/]);
});

test('Recipe detail gives the servings, time and nutrients per serving', async ({
  page,
}) => {
  await openRecipe(page, LEMON_CHICKEN_ID);
  await expect(getReadout(page)).toHaveText('46.3 g');
  for (const expectedText of [
    'Serves 2',
    '30 min',
    '600 kcal',
    '21.7 g',
    '56.6 g',
    '8.2 g',
  ])
    await expect(page.getByTestId('recipe-detail')).toContainText(expectedText);
});

test('Recipe detail numbers the steps', async ({ page }) => {
  await openRecipe(page, OVERNIGHT_OATS_ID);
  await expect(page.getByTestId('recipe-step')).toHaveText([
    /^1Whisk/,
    /^2Stir/,
    /^3Divide/,
    /^4To serve/,
  ]);
});

test("Recipe detail gives a serving's share of the daily reference", async ({
  page,
}) => {
  await openRecipe(page, LEMON_CHICKEN_ID);
  await tapButton(page, 'Set your daily reference');
  await getOption(page, 'Woman').tap();
  await tapButton(page, 'Back');
  await expect(page.getByTestId('recipe-detail')).toContainText(
    /101%\s*of your 46 g a day/,
  );
});

test('an ingredient opens Food detail', async ({ page }) => {
  await openRecipe(page, LEMON_CHICKEN_ID);
  await tapButton(page, 'Chicken breast, raw. 300 g');
  await expect(getReadout(page)).toHaveText('22.5 g');
});
