import { expect } from '@playwright/test';
import { launch, onScreen, openTab, runSql } from './app';

export const getGroceryRows = page =>
  onScreen(page.getByTestId(/^grocery-row-/));

export const getCheckbox = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });

export const getGroceryRow = (page, label) =>
  getGroceryRows(page).filter({ has: getCheckbox(page, label) });

export async function openGrocery(page) {
  await openTab(page, 'lists');
  await page.getByRole('radio', { name: 'Grocery' }).tap();
}

export async function relaunchOnGrocery(page) {
  await launch(page);
  await openGrocery(page);
}

/** Stores a custom item for each of `labels`, then opens the grocery list. */
export async function launchWithGrocery(page, labels) {
  await launch(page);
  await runSql(
    page,
    `INSERT INTO grocery_items (id, label, quantityText, checked, position, createdAt)
     SELECT value, value, '', 0, key, '2027-01-01' FROM json_each(?)`,
    [JSON.stringify(labels)],
  );
  await openGrocery(page);
  // The grid ignores drags until it has measured its rows and positioned them absolutely.
  await page
    .getByTestId('grocery-list')
    .locator('[style*="position: absolute"]')
    .first()
    .waitFor();
}

/** Returns the labels in visual order, which the grid sets independently of DOM order. */
export const readGroceryLabels = page =>
  getGroceryRows(page)
    .getByRole('checkbox')
    .evaluateAll(checkboxes =>
      checkboxes
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map(checkbox => checkbox.ariaLabel),
    );

export const expectGroceryLabels = (page, expectedLabels) =>
  expect.poll(() => readGroceryLabels(page)).toEqual(expectedLabels);
