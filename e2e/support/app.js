import { expect } from '@playwright/test';

/** Screens beneath the current one, and other tabs, stay in the page, hidden. */
export const onScreen = locator => locator.filter({ visible: true });

export const foodRows = page => onScreen(page.getByTestId(/^food-row-/));

export const searchField = page =>
  page.getByRole('textbox', { name: 'Search foods' });

/** Starts the app, or restarts it on what it has stored. */
export async function launch(page, query = '') {
  await page.goto(`/${query}`);
  await expect(foodRows(page).first()).toBeVisible({ timeout: 30_000 });
}

export const openTab = (page, name) => page.getByTestId(`tab-${name}`).tap();

export const tapButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).tap();

/** Searches on the Foods tab and opens the food. */
export async function openFood(page, text, fdcId) {
  await searchField(page).fill(text);
  await onScreen(page.getByTestId(`food-row-${fdcId}`)).tap();
}

export const ROAST_CHICKEN_ID = 171477;

export const openChicken = page =>
  openFood(page, 'chicken breast meat only roasted', ROAST_CHICKEN_ID);

/** Runs SQL behind the app's back. Restart the app to see its effect. */
export const runSql = (page, sql, params = []) =>
  page.evaluate(args => globalThis.previewSql(...args), [sql, params]);

/** The mounted rows from top to bottom. The list reuses elements, so their order in the page means nothing. */
export const readFoodRows = page =>
  foodRows(page).evaluateAll(rows =>
    rows
      .map(row => {
        const [, name, protein] = row.ariaLabel.match(
          /^(.*?)\. ([\d.]+) g protein per 100 g/,
        );
        return {
          fdcId: Number(row.dataset.testid.replace('food-row-', '')),
          name,
          protein: Number(protein),
          text: row.innerText,
          top: row.getBoundingClientRect().top,
        };
      })
      .sort((a, b) => a.top - b.top),
  );
