import { View } from 'react-native';
import { arrange } from '../../constants/surfaces';
import { formatGrams } from '../../helpers/format.helper';
import {
  REFERENCE_GRAMS,
  shareOfReference,
} from '../../helpers/reference.helper';
import { buildExampleDay } from '../../helpers/reference/exampleDay.helper';
import {
  describeServing,
  describeServingProtein,
} from '../../helpers/serving.helper';
import { useAppNavigation, useOpenFood } from '../../hooks/useAppNavigation';
import { useCalculatorActions } from '../../hooks/useCalculator';
import { useChangeSettings } from '../../hooks/useSettings';
import type { EverydayFood } from '../../types/food.type';
import type { ReferenceProfile } from '../../types/reference.type';
import type { EatingStyle } from '../../types/settings.type';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Segments, type Choice } from '../Segments';
import { ServingRow } from './ServingRow';

const EATING_STYLES: Choice<EatingStyle>[] = [
  { value: 'mixed', label: 'Mixed' },
  { value: 'vegetarian', label: 'Vegetarian' },
  { value: 'vegan', label: 'Vegan' },
];

interface Props {
  everydayFoods: EverydayFood[];
  profile: ReferenceProfile;
}

/** A set of servings that totals the reference of `profile`. */
export function ExampleDayCard({ everydayFoods, profile }: Props) {
  const navigation = useAppNavigation();
  const openFood = useOpenFood();
  const changeSettings = useChangeSettings();
  const calculatorActions = useCalculatorActions();
  const referenceG = REFERENCE_GRAMS[profile.group];
  const { servings, proteinG } = buildExampleDay(everydayFoods, profile);
  const { percent } = shareOfReference(proteinG, referenceG);

  async function openInCalculator() {
    const isStored = await calculatorActions.replaceAll(
      servings,
      `Opened the ${profile.eatingStyle} set`,
    );
    if (isStored) navigation.navigate('Calculator', undefined, { pop: true });
  }

  return (
    <Card testID="example-day" title={`What ${referenceG} g looks like`}>
      <Segments
        title="Way of eating"
        choices={EATING_STYLES}
        value={profile.eatingStyle}
        onChange={eatingStyle => changeSettings({ eatingStyle })}
      />
      <View>
        {servings.map(({ food, mealName, ...serving }, index) => (
          <ServingRow
            key={index}
            aria-label={`${food.plainName}, ${mealName}, ${describeServingProtein(food, serving)}`}
            onPress={() => openFood(food)}
            food={food}
            detailStart={`${mealName} ·`}
            detailEnd={describeServing(serving)}
            trailing={
              <AppText weight="bold" colour="brand" tabular>
                {formatGrams(serving.proteinG)}
              </AppText>
            }
          />
        ))}
      </View>
      <View accessible testID="example-total" style={arrange.apart}>
        <View>
          <AppText weight="bold">Total protein</AppText>
          <AppText variant="small" colour="secondary">
            {percent}% of your {referenceG} g
          </AppText>
        </View>
        <AppText variant="title" colour="brand" tabular>
          {formatGrams(proteinG)}
        </AppText>
      </View>
      <Button
        kind="soft"
        icon="calculator-outline"
        label="Open in calculator"
        onPress={openInCalculator}
      />
      <AppText variant="caption" colour="secondary">
        These are a day’s main protein foods, not everything you would eat.
        Bread, vegetables and the rest add more.
      </AppText>
    </Card>
  );
}
