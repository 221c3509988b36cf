import type { ReactNode } from 'react';
import { View } from 'react-native';
import { surfaces } from '../../constants/surfaces';
import { formatGrams, formatNumber } from '../../helpers/format.helper';
import { shareOfReference } from '../../helpers/reference.helper';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDailyReference } from '../../hooks/useSettings';
import { Meter } from '../Meter';
import { DarkLink } from './DarkLink';
import { Readout } from './Readout';
import { ReadoutAside } from './ReadoutAside';

interface Props {
  label: string;
  proteinG: number;
  /** The big number, where one decimal of `proteinG` is not right. */
  figure?: string;
  /** The part eaten so far, which is then what the reference is held against. */
  eatenG?: number;
  children?: ReactNode;
}

/** The dark card: an amount of protein, and its share of the daily reference. */
export function ProteinSummary({
  label,
  proteinG,
  figure = formatGrams(proteinG),
  eatenG,
  children,
}: Props) {
  const navigation = useAppNavigation();
  const referenceG = useDailyReference();
  const countedG = eatenG ?? proteinG;
  // The first phrase is bold; the others make the line beneath it.
  const [lead, ...rest] = [
    ...(eatenG === undefined ? [] : [`${formatGrams(eatenG)} eaten`]),
    ...(referenceG === null
      ? []
      : [
          `${formatNumber(shareOfReference(countedG, referenceG).percent)}%`,
          `of your ${referenceG} g a day`,
        ]),
  ];
  return (
    <View testID="protein-summary" style={surfaces.dark}>
      <Readout label={label} figure={figure}>
        {lead !== undefined && (
          <ReadoutAside figure={lead} caption={rest.join(' ')} />
        )}
      </Readout>
      {referenceG === null ? (
        <DarkLink
          label="Set your daily reference"
          onPress={() =>
            navigation.navigate('DailyReference', undefined, { pop: true })
          }
        />
      ) : (
        <Meter onDark fraction={countedG / referenceG} />
      )}
      {children}
    </View>
  );
}
