import { screen } from '@testing-library/react-native';
import app from '../../app.json';
import { DISCLAIMER } from '../../src/constants/wording';
import { bundledCatalogue } from '../../src/data/catalogue';
import {
  launchTool,
  pressButton,
  seedUserData,
} from '../support/calculatorApp';
import { CHICKEN, EGG } from '../support/calculatorData';

test('Tools counts the working lines and the saved calculations', async () => {
  await seedUserData({ foods: [CHICKEN, EGG], savedCount: 3 });
  await launchTool('About');
  await pressButton('Back');
  expect(screen.getByText('2 foods · 3 saved')).toBeOnTheScreen();
});

test('About shows every required statement', async () => {
  await launchTool('About');
  const expectedTexts = [
    app.expo.version,
    bundledCatalogue.version,
    DISCLAIMER,
    /FoodData Central, SR Legacy/,
    'Only a request to USDA',
    'Typeface by the Literata Project Authors',
    'Food pictures by Google',
  ];
  for (const text of expectedTexts)
    expect(screen.getByText(text)).toBeOnTheScreen();
});
