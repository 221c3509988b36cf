import { useMemo } from 'react';
import { View } from 'react-native';
import {
  buildNutrientSections,
  findProteinRow,
} from '../../helpers/nutrition/nutrientTable.helper';
import { listServingOptions } from '../../helpers/nutrition/servingOptions.helper';
import type { ServingOption, UsdaRecord } from '../../types/nutrition.type';
import { NutrientTableSection } from './NutrientTableSection';
import { ServingPicker } from './ServingPicker';
import { ServingShare } from './ServingShare';

export interface ServingSelectionProps {
  /** Undefined until the user selects a serving. */
  selectedServing: ServingOption | undefined;
  onSelectServing(serving: ServingOption): void;
}

interface Props extends ServingSelectionProps {
  record: UsdaRecord;
}

/** The serving picker, and every nutrient of `record` scaled to the serving. */
export function NutrientTable({
  record,
  selectedServing,
  onSelectServing,
}: Props) {
  const sections = useMemo(() => buildNutrientSections(record), [record]);
  const options = useMemo(() => listServingOptions(record), [record]);
  const serving = selectedServing ?? options[0];
  const proteinRow = findProteinRow(sections);
  return (
    <>
      <ServingPicker
        options={options}
        serving={serving}
        proteinRow={proteinRow}
        onSelect={onSelectServing}
      />
      {proteinRow && (
        <ServingShare proteinRow={proteinRow} grams={serving.grams} />
      )}
      <View>
        {sections.map(section => (
          <NutrientTableSection
            key={section.title}
            section={section}
            grams={serving.grams}
          />
        ))}
      </View>
    </>
  );
}
