import {
  foodRows,
  launch,
  onScreen,
  openTab,
  readFoodRows,
  searchField,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';

const resultCount = page => page.getByTestId('food-count');
const choice = (page, name) => page.getByRole('radio', { name });
const scrollTop = page =>
  page.getByTestId('food-list').evaluate(list => list.scrollTop);

/** Scrolls until `count` rows have passed, and gives them in the order shown. */
async function scrollThrough(page, count) {
  const seen = new Map();
  await expect
    .poll(
      async () => {
        for (const row of await readFoodRows(page)) seen.set(row.fdcId, row);
        await page
          .getByTestId('food-list')
          .evaluate(list => (list.scrollTop += 400));
        return seen.size;
      },
      { intervals: [60], timeout: 60_000 },
    )
    .toBeGreaterThanOrEqual(count);
  return [...seen.values()];
}

function expectProteinOrder(rows) {
  const proteins = rows.map(row => row.protein);
  expect(proteins).toEqual(proteins.toSorted((a, b) => b - a));
}

test('1. Sorting', async ({ page }) => {
  await launch(page, '?source=offline');
  await expect(resultCount(page)).toContainText('7,793 foods');
  const rows = await scrollThrough(page, 120);
  expect(rows[0]).toMatchObject({ name: 'Soy protein isolate', protein: 88.3 });
  expectProteinOrder(rows);
});

test('2. Group and name search', async ({ page }) => {
  await launch(page);
  await choice(page, 'Beans').tap();
  await searchField(page).pressSequentially('black');
  await expect(resultCount(page)).toHaveText(/^14 foods/);
  const rows = await scrollThrough(page, 14);
  expect(rows).toHaveLength(14);
  for (const row of rows) {
    expect(row.name).toMatch(/black/i);
    expect(row.text).toMatch(/^Beans$/m);
  }
  expectProteinOrder(rows);
});

test('3. Band filter', async ({ page }) => {
  await launch(page);
  await expect(
    page
      .getByRole('radiogroup', { name: 'Protein per 100 g' })
      .getByRole('radio'),
  ).toHaveText([
    'All7,793',
    '26–88 g977',
    '10–25 g2,714',
    '5–10 g1,128',
    '< 5 g2,974',
  ]);
  await choice(page, '26–88 g').tap();
  await expect(resultCount(page)).toHaveText(/^977 foods/);
  // Within one group the band is short enough to read to its last row.
  await choice(page, 'Dairy & eggs').tap();
  await expect(resultCount(page)).not.toHaveText(/^977/);
  const rows = await scrollThrough(
    page,
    parseInt(await resultCount(page).innerText(), 10),
  );
  expect(Math.min(...rows.map(row => row.protein))).toBeGreaterThanOrEqual(26);
});

test('Clear filters leaves an empty result for the whole list', async ({
  page,
}) => {
  await launch(page);
  await choice(page, 'Poultry').tap();
  await searchField(page).fill('_*\\');
  await expect(page.getByText('No foods match')).toBeVisible();
  await tapButton(page, 'Clear filters');
  await expect(resultCount(page)).toContainText('7,793 foods');
  await expect(searchField(page)).toHaveValue('');
});

test('only the search field stays pinned, and a new search starts at the top', async ({
  page,
}) => {
  await launch(page);
  await scrollThrough(page, 40);
  await expect(searchField(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Foods by protein')).not.toBeInViewport();
  await expect(choice(page, 'Beans')).not.toBeInViewport();
  await searchField(page).fill('beef');
  await expect.poll(() => scrollTop(page)).toBe(0);
});

test('coming back from a food or a tab keeps the filters and the place, on page 3', async ({
  page,
}) => {
  await launch(page);
  await choice(page, 'Poultry').tap();
  await expect(resultCount(page)).toHaveText(/^383 foods/);
  await scrollThrough(page, 125);
  await expect
    .poll(async () => (await readFoodRows(page)).at(-1).top)
    .toBeGreaterThan(700);
  const { fdcId, name, top } = (await readFoodRows(page)).find(
    row => row.top > 300,
  );
  const topNow = async () =>
    (await readFoodRows(page)).find(row => row.fdcId === fdcId)?.top;

  await page.getByTestId(`food-row-${fdcId}`).tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(
    onScreen(page.getByText('are not recommendations')),
  ).toBeAttached();
  await tapButton(page, 'Back');
  await expect.poll(topNow).toBe(top);

  await openTab(page, 'tools');
  await openTab(page, 'foods');
  await expect.poll(topNow).toBe(top);
  await expect(choice(page, 'Poultry')).toBeChecked();
  expect(await foodRows(page).count()).toBeLessThan(40);
});

test('a second browser tab waits for the first, and says why', async ({
  page,
  context,
}) => {
  await launch(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(
    second.getByText('Proteinary is open in another tab'),
  ).toBeVisible();
  await page.close();
  await expect(foodRows(second).first()).toBeVisible();
});
