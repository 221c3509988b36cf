import { formatGrams, formatNumber } from '../../helpers/format.helper';
import type { CalculatorShare } from '../../types/reference.type';
import { Readout } from '../summary/Readout';
import { ReadoutAside } from '../summary/ReadoutAside';

interface Props {
  label: string;
  referenceG: number;
  share: CalculatorShare | null;
}

export function ReferenceReadout({ label, referenceG, share }: Props) {
  return (
    <Readout label={label} figure={`${referenceG} g`}>
      {share && (
        <ReadoutAside
          figure={`${formatNumber(share.percent)}% covered`}
          caption={`${formatGrams(share.proteinG)} in the calculator`}
        />
      )}
    </Readout>
  );
}
