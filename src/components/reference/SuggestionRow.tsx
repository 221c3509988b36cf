import { StyleSheet, View } from 'react-native';
import { radius, TARGET } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { formatGrams } from '../../helpers/format.helper';
import {
  describeServing,
  describeServingProtein,
} from '../../helpers/serving.helper';
import type { Suggestion } from '../../types/reference.type';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ServingRow } from './ServingRow';

interface Props {
  suggestion: Suggestion;
  onAdd(suggestion: Suggestion): void;
}

export function SuggestionRow({ suggestion, onAdd }: Props) {
  const { food, proteinG, isFavourite, coversRemainder } = suggestion;
  const accessibleName = [
    `Add ${food.plainName}`,
    isFavourite && 'favourite',
    describeServingProtein(food, suggestion),
    coversRemainder && 'covers the rest',
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <ServingRow
      testID={`suggestion-${food.fdcId}`}
      aria-label={accessibleName}
      accessibilityHint="Adds this serving to the calculator"
      onPress={() => onAdd(suggestion)}
      food={food}
      isFavourite={isFavourite}
      detailStart={describeServing(suggestion)}
      detailEnd={
        <>
          adds{' '}
          <AppText variant="small" weight="bold" colour="brand">
            {formatGrams(proteinG)}
          </AppText>
        </>
      }
      badge={coversRemainder ? 'Covers the rest' : undefined}
      trailing={
        <View style={styles.addIcon}>
          <Icon name="add" size={22} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  addIcon: {
    minWidth: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.softEdge,
    backgroundColor: palette.soft,
  },
});
