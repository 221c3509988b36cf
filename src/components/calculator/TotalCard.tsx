import { describeExclusions } from '../../helpers/calculator.helper';
import type { CalculatorTotals } from '../../types/calculation.type';
import { Notice } from '../Notice';
import { NutrientTiles } from '../summary/NutrientTiles';
import { ProteinSummary } from '../summary/ProteinSummary';

export function TotalCard({ totals }: { totals: CalculatorTotals }) {
  const exclusions = describeExclusions(totals.excluded);
  return (
    <ProteinSummary label="Total protein" proteinG={totals.total.proteinG}>
      <NutrientTiles nutrients={totals.total} />
      {exclusions !== null && <Notice>{exclusions}</Notice>}
    </ProteinSummary>
  );
}
