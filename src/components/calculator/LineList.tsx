import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { GUTTER } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { useCalculatorActions } from '../../hooks/useCalculator';
import { useLargeText } from '../../hooks/useLargeText';
import type {
  CalculatorLine,
  CalculatorTotals,
} from '../../types/calculation.type';
import { ScrollingBody } from '../ScrollingBody';
import { LineRow } from './LineRow';
import { PinnedTotal } from './PinnedTotal';
import { TotalCard } from './TotalCard';

/** The scroll offset at which the readout in `TotalCard` starts to leave the viewport. */
const PIN_TOTAL_OFFSET = 44;

const renderScrollView = (props: ScrollViewProps) => (
  <ScrollingBody {...props} />
);

interface Props {
  ref: Ref<FlatList<CalculatorLine>>;
  totals: CalculatorTotals;
  footer: ReactElement;
  onContentSizeChange(width: number, height: number): void;
}

/** Uses FlatList because FlashList would recycle a focused input into another line. */
export function LineList({ totals, footer, ...listProps }: Props) {
  const largeText = useLargeText();
  const { setAmount, removeLine } = useCalculatorActions();
  const [isReadoutHidden, setIsReadoutHidden] = useState(false);
  return (
    <View style={arrange.fill}>
      <FlatList
        {...listProps}
        testID="calculator-lines"
        data={totals.lines}
        renderItem={({ item }) => (
          <LineRow
            line={item}
            onChangeAmount={setAmount}
            onRemove={removeLine}
          />
        )}
        ListHeaderComponent={<TotalCard totals={totals} />}
        ListFooterComponent={footer}
        renderScrollComponent={renderScrollView}
        initialNumToRender={5}
        windowSize={5}
        // On Android, clipping detaches an off-screen input and drops its focus.
        removeClippedSubviews={false}
        onScroll={({ nativeEvent }) =>
          setIsReadoutHidden(nativeEvent.contentOffset.y > PIN_TOTAL_OFFSET)
        }
        contentContainerStyle={styles.content}
      />
      {isReadoutHidden && !largeText && <PinnedTotal totals={totals} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the footer scroll clear of a toast.
  content: { paddingHorizontal: GUTTER, paddingBottom: 72 },
});
