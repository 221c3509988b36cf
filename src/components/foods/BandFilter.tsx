import { memo } from 'react';
import { BAND_ORDER, BANDS } from '../../helpers/band.helper';
import { formatCount, formatNumber } from '../../helpers/format.helper';
import type { Band } from '../../types/food.type';
import type { BandCounts } from '../../types/search.type';
import { Segments } from '../Segments';

interface Props {
  band: Band | null;
  counts: BandCounts | undefined;
  onChange(change: { band: Band | null }): void;
}

export const BandFilter = memo(function BandFilter({
  band,
  counts,
  onChange,
}: Props) {
  const choices = [null, ...BAND_ORDER].map(value => {
    const range = value ? BANDS[value].range : 'All';
    const count = counts?.[value ?? 'all'];
    return {
      value,
      label: range.replace('below', '<'),
      detail: count === undefined ? '…' : formatNumber(count),
      spoken:
        count === undefined ? range : `${range}, ${formatCount(count, 'food')}`,
    };
  });
  return (
    <Segments
      title="Protein per 100 g"
      choices={choices}
      value={band}
      onChange={chosen => onChange({ band: chosen })}
    />
  );
});
