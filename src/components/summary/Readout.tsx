import type { ReactNode } from 'react';
import { View } from 'react-native';
import { arrange } from '../../constants/surfaces';
import { AppText } from '../AppText';

interface Props {
  label: string;
  figure: string;
  /** Stands beside the figure. */
  children?: ReactNode;
}

/** A dark card's big amber number, under its label. */
export function Readout({ label, figure, children }: Props) {
  return (
    <View>
      <AppText variant="caption" colour="darkSecondary">
        {label}
      </AppText>
      <View style={arrange.apart}>
        <AppText
          testID="readout"
          variant="readout"
          colour="darkNumber"
          style={arrange.shrink}
        >
          {figure}
        </AppText>
        {children}
      </View>
    </View>
  );
}
