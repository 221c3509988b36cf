import { fireEvent, screen } from '@testing-library/react-native';
import { readSettings } from '../../src/storage/settings.storage';
import { launchTool, seedUserData, typeText } from '../support/calculatorApp';
import { settle } from '../support/renderApp';

const getResult = () => screen.getByTestId('bmi-result');

async function launchBmi(settings) {
  const db = await seedUserData({ settings });
  await launchTool(/^BMI/);
  return db;
}

async function selectUnits(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await settle();
}

test('5 ft 9 in and 159 lb is 23.5, normal', async () => {
  await launchBmi({ units: 'imperial' });
  await typeText('Height, feet', '5');
  await typeText('Height, inches', '9');
  await typeText('Weight', '159');
  expect(getResult()).toHaveTextContent(/23\.5Normal/);
});

test('187 lb is unchanged after ten unit switches and a restart', async () => {
  await launchBmi();
  await selectUnits('Imperial');
  await typeText('Weight', '187');
  for (let roundTrip = 0; roundTrip < 5; roundTrip++) {
    await selectUnits('Metric');
    await selectUnits('Imperial');
  }
  screen.unmount();
  await launchTool(/^BMI/);
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('187');
});

test('editing the weight in other units leaves the height unchanged', async () => {
  const db = await launchBmi({ heightCm: 180, units: 'imperial' });
  await typeText('Weight', '187');
  expect((await readSettings(db)).heightCm).toBe(180);
});

test('an out-of-range weight replaces the result with an error in its units', async () => {
  await launchBmi({ heightCm: 180, weightKg: 81, units: 'imperial' });
  await typeText('Weight', '900');
  expect(screen.getByText(/22\.1 to 881\.8 lb/)).toBeOnTheScreen();
  expect(getResult()).not.toHaveTextContent(/\d/);
});

test('the prefixes of a valid height show no error', async () => {
  await launchBmi();
  for (const text of ['1', '18', '180']) {
    fireEvent.changeText(screen.getByLabelText('Height'), text);
    expect(screen.queryByText(/^Enter a height/)).toBeNull();
  }
  await settle();
  expect(screen.queryByText(/^Enter a height/)).toBeNull();
});

test('an invalid weight keeps the previous weight, not its valid prefix', async () => {
  const db = await launchBmi({ weightKg: 81 });
  for (const text of ['', '5', '50', '500']) await typeText('Weight', text);
  expect((await readSettings(db)).weightKg).toBe(81);
});

test('clearing the field deletes the stored weight', async () => {
  const db = await launchBmi({ weightKg: 81 });
  await typeText('Weight', '');
  expect((await readSettings(db)).weightKg).toBeNull();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with pregnantOrBreastfeeding %s, the pregnancy notice count is %d',
  async (pregnantOrBreastfeeding, expectedCount) => {
    await launchBmi({ sex: 'woman', pregnantOrBreastfeeding });
    expect(screen.queryAllByText(/don't apply in pregnancy/)).toHaveLength(
      expectedCount,
    );
  },
);
