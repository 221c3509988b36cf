import { launch, openTab, runSql, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getReadout } from './support/reference';

/** 20 g protein per 100 g. */
const COTIJA_ID = 170898;

const getAmountField = page => page.getByRole('textbox', { name: /^Grams/ });

async function launchCalculator(page) {
  await launch(page);
  await openTab(page, 'tools');
  await tapButton(page, /^Protein & nutrient calculator/);
}

async function addCotija(page) {
  await tapButton(page, 'Add a food');
  const picker = page.getByRole('dialog');
  await picker.getByRole('textbox', { name: 'Search foods' }).fill('cotija');
  await picker.getByTestId(`food-row-${COTIJA_ID}`).tap();
}

test('8. Protein calculator', async ({ page }) => {
  await launchCalculator(page);
  await addCotija(page);
  await getAmountField(page).clear();
  await getAmountField(page).pressSequentially('150');
  await expect(page.getByTestId('calculator-line')).toContainText(
    '30.0 g protein',
  );
  await expect(getReadout(page)).toHaveText('30.0 g');
});

test('the working lines survive a restart', async ({ page }) => {
  await launchCalculator(page);
  await addCotija(page);
  await getAmountField(page).fill('12,5');
  await expect
    .poll(() => runSql(page, 'SELECT amountText FROM calculator_lines'))
    .toEqual([{ amountText: '12,5' }]);

  await launchCalculator(page);
  await expect(getAmountField(page)).toHaveValue('12,5');
  await expect(getReadout(page)).toHaveText('2.5 g');
});

test('typing in the middle of an amount keeps the caret there', async ({
  page,
}) => {
  await launchCalculator(page);
  await addCotija(page);
  await getAmountField(page).fill('10');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('25');
  await expect(getAmountField(page)).toHaveValue('1250');
});

test('a saved calculation reopens after a restart', async ({ page }) => {
  await launchCalculator(page);
  await addCotija(page);
  await getAmountField(page).fill('150');
  await tapButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Name' }).fill('Taco night 🌮');
  await tapButton(page, 'Save calculation');
  await tapButton(page, 'Clear all');
  await expect(getReadout(page)).toHaveText('0.0 g');

  await launchCalculator(page);
  await tapButton(page, 'Saved');
  await tapButton(page, /^Taco night 🌮/);
  await expect(getReadout(page)).toHaveText('30.0 g');
});

test('the picker lists favourites before everyday foods', async ({ page }) => {
  await launch(page);
  await runSql(
    page,
    'INSERT INTO favourites (foodId, name, addedAt) VALUES (?, ?, ?)',
    [COTIJA_ID, 'Cotija', '2026-03-01T12:00:00.000Z'],
  );
  await launchCalculator(page);
  await tapButton(page, 'Add a food');
  await expect(page.getByRole('dialog')).toContainText(
    /Favourites.*cotija.*Everyday foods.*Chicken breast/is,
  );
});

test('scrolling reaches the oldest of 100 saved calculations', async ({
  page,
}) => {
  await launch(page);
  await runSql(
    page,
    `INSERT INTO calculations
     SELECT value, value, ?, '2026-03-01T12:00:00.000Z' FROM json_each(?)`,
    [
      JSON.stringify([{ foodId: COTIJA_ID, name: 'Cotija', grams: 100 }]),
      JSON.stringify(
        Array.from({ length: 100 }, (_, index) => `Meal ${index + 1}`),
      ),
    ],
  );
  await launchCalculator(page);
  await tapButton(page, 'Saved');
  await expect
    .poll(
      async () => {
        await page
          .getByTestId('saved-calculations')
          .evaluate(list => (list.scrollTop += 600));
        return page.getByText('Meal 1', { exact: true }).count();
      },
      { intervals: [100] },
    )
    .toBe(1);
});
