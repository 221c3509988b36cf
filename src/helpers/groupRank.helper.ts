import type { GroupRank } from '../types/nutrition.type';
import { formatCount, formatNumber } from './format.helper';

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

// Hermes has no Intl.PluralRules.
function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th');
  return `${formatNumber(value)}${suffix}`;
}

/** "Joint 2nd of 290 foods" */
export const formatGroupRank = ({ rank, isTied, foodCount }: GroupRank) =>
  `${isTied ? 'Joint ' : ''}${formatOrdinal(rank)} of ${formatCount(foodCount, 'food')}`;
