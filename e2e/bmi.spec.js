import { launch, openTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

test('10. BMI', async ({ page }) => {
  await launch(page);
  await openTab(page, 'tools');
  await tapButton(page, /^BMI/);
  const heightField = page.getByRole('textbox', { name: 'Height' });
  const result = page.getByTestId('bmi-result');

  await heightField.pressSequentially('180');
  await page.getByRole('textbox', { name: 'Weight' }).pressSequentially('81');
  await expect(result).toContainText('25.0');
  await expect(result).toContainText('Overweight');

  await heightField.fill('30');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a height from 50 to 250 cm.',
  );
  await expect(result).not.toContainText('25.0');
});
