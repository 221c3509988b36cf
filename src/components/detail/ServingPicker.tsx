import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { formatNutrientAmount } from '../../helpers/nutrition/nutrientAmount.helper';
import type { NutrientRow, ServingOption } from '../../types/nutrition.type';
import { AppText } from '../AppText';
import { ChoiceSheet } from '../ChoiceSheet';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface Props {
  options: ServingOption[];
  serving: ServingOption;
  proteinRow: NutrientRow | undefined;
  onSelect(serving: ServingOption): void;
}

export function ServingPicker({
  options,
  serving,
  proteinRow,
  onSelect,
}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  // A refreshed record has new option objects, so the selection is matched by label.
  const selectedOption =
    options.find(({ label }) => label === serving.label) ?? serving;
  return (
    <>
      <Tappable
        aria-label={`Serving: ${serving.label}`}
        onPress={() => setIsOpen(true)}
        style={[arrange.row, styles.picker]}
      >
        <AppText weight="bold" style={arrange.fill}>
          {serving.label}
        </AppText>
        <Icon name="chevron-down" colour="text" />
      </Tappable>
      {isOpen && (
        <ChoiceSheet
          title="Choose a serving"
          choices={options.map(option => ({
            value: option,
            label: option.label,
            detail:
              proteinRow &&
              `${formatNutrientAmount(proteinRow, option.grams)} protein`,
          }))}
          value={selectedOption}
          onChange={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
  },
});
