import { formatCount } from '../../helpers/format.helper';
import { useCalculator } from '../../hooks/useCalculator';
import { useSavedCalculationCount } from '../../hooks/useSavedCalculations';
import { ToolLink } from './ToolLink';

export function CalculatorLink({ onPress }: { onPress(): void }) {
  const lineCount = useCalculator().data?.lines.length ?? 0;
  const savedCount = useSavedCalculationCount().data ?? 0;
  const lineSummary =
    lineCount > 0 ? formatCount(lineCount, 'food') : 'Add up any foods';
  return (
    <ToolLink
      icon="calculator-outline"
      title="Protein & nutrient calculator"
      detail={
        savedCount > 0 ? `${lineSummary} · ${savedCount} saved` : lineSummary
      }
      onPress={onPress}
    />
  );
}
