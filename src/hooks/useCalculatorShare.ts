import { segmentColours } from '../constants/palette';
import { describeExclusions } from '../helpers/calculator.helper';
import { shareOfReference } from '../helpers/reference.helper';
import { splitProteinByFood } from '../helpers/reference/proteinSegments.helper';
import type { CalculatorShare } from '../types/reference.type';
import { useCalculator } from './useCalculator';
import { useSettings } from './useSettings';

/** Null while the share is switched off, or until the calculator's lines have loaded. */
export function useCalculatorShare(referenceG: number): CalculatorShare | null {
  const { showCalculatorShare } = useSettings();
  const calculator = useCalculator().data;
  if (!showCalculatorShare || !calculator) return null;
  const { proteinG } = calculator.total;
  return {
    ...shareOfReference(proteinG, referenceG),
    proteinG,
    segments: splitProteinByFood(calculator.counted, segmentColours.length),
    exclusionNotice: describeExclusions(calculator.excluded),
  };
}
