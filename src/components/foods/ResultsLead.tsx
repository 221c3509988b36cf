import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { formatCount } from '../../helpers/format.helper';
import type { Food } from '../../types/food.type';
import type { FoodQuery, FoodSearchResult } from '../../types/search.type';
import { AppText } from '../AppText';
import { LiveText } from '../LiveText';
import { DidYouMean, OtherNamesLine } from '../SearchHints';
import { EverydayStrip } from './EverydayStrip';

interface Props {
  result: FoodSearchResult | undefined;
  onPick(food: Food): void;
  onSearch(query: FoodQuery): void;
  /** Filters that stand above it all. */
  children?: ReactNode;
  besideCount?: ReactNode;
}

/** The header of the ranked list: search hints, the everyday matches and the result count. */
export function ResultsLead({
  result,
  onPick,
  onSearch,
  children,
  besideCount,
}: Props) {
  // With no rows, `NoFoods` shows the suggestion.
  const suggestion = result?.ranks.length ? result.suggestion : null;
  return (
    <>
      <View style={styles.column}>
        {children}
        {suggestion && (
          <DidYouMean
            kind="soft"
            text={suggestion.text}
            onPress={() => onSearch(suggestion)}
          />
        )}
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
