import { getTotalLabel } from '../../helpers/calculator.helper';
import type { CalculatorTotals } from '../../types/calculation.type';
import { NutrientTiles } from '../summary/NutrientTiles';
import { ProteinSummary } from '../summary/ProteinSummary';

/** Reports excluded lines in its label: a banner here would shift the field being edited. */
export function TotalCard({ totals }: { totals: CalculatorTotals }) {
  return (
    <ProteinSummary
      label={getTotalLabel(totals)}
      proteinG={totals.total.proteinG}
    >
      <NutrientTiles nutrients={totals.total} />
    </ProteinSummary>
  );
}
