import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { formatCount } from '../../helpers/format.helper';
import type { Food } from '../../types/food.type';
import type { FoodSearchResult } from '../../types/search.type';
import { AppText } from '../AppText';
import { LiveText } from '../LiveText';
import { OtherNamesLine } from '../SearchHints';
import { EverydayStrip } from './EverydayStrip';

interface Props {
  result: FoodSearchResult | undefined;
  onPick(food: Food): void;
  /** Filters that stand above it all. */
  children?: ReactNode;
  besideCount?: ReactNode;
}

/** What stands above the ranked rows: other names searched, the everyday matches and the count. */
export function ResultsLead({ result, onPick, children, besideCount }: Props) {
  return (
    <>
      <View style={styles.column}>
        {children}
        {result && <OtherNamesLine names={result.otherNames} />}
        {result && (
          <EverydayStrip foods={result.everydayMatches} onPick={onPick} />
        )}
      </View>
      <View style={[arrange.apart, styles.countLine]}>
        <View style={styles.count}>
          {result && (
            <>
              <LiveText testID="food-count" variant="caption" weight="bold">
                {formatCount(result.ranks.length, 'food')}
              </LiveText>
              <AppText variant="caption" colour="secondary">
                · protein per 100 g
              </AppText>
            </>
          )}
        </View>
        {besideCount}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  countLine: { minHeight: TARGET, alignContent: 'center' },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.xs,
  },
});
