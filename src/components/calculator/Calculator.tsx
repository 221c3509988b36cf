import { useCallback, useRef, useState } from 'react';
import { Keyboard, type FlatList } from 'react-native';
import { useCalculatorActions } from '../../hooks/useCalculator';
import { useCalculatorPrefetch } from '../../hooks/useCalculatorPrefetch';
import { useSaveCalculationForm } from '../../hooks/useSaveCalculationForm';
import type {
  CalculatorLine,
  CalculatorTotals,
} from '../../types/calculation.type';
import type { Food } from '../../types/food.type';
import { FoodPickerSheet } from '../foods/FoodPickerSheet';
import { CalculatorFooter } from './CalculatorFooter';
import { LineList } from './LineList';
import { SaveCalculationSheet } from './SaveCalculationSheet';

export function Calculator({ totals }: { totals: CalculatorTotals }) {
  useCalculatorPrefetch();
  const { addLine, replaceLines } = useCalculatorActions();
  const saveForm = useSaveCalculationForm(totals.lines);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const listRef = useRef<FlatList<CalculatorLine>>(null);
  const isScrollPending = useRef(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  const addFood = useCallback(
    (food: Food) => {
      setIsPickerOpen(false);
      isScrollPending.current = true;
      addLine(food);
    },
    [addLine],
  );

  function scrollToAddedLine(_contentWidth: number, contentHeight: number) {
    if (!isScrollPending.current) return;
    isScrollPending.current = false;
    listRef.current?.scrollToOffset({ offset: contentHeight, animated: false });
  }

  return (
    <>
      <LineList
        ref={listRef}
        totals={totals}
        onContentSizeChange={scrollToAddedLine}
        footer={
          <CalculatorFooter
            totals={totals}
            saveError={saveForm.linesError}
            onAdd={openPicker}
            onSave={saveForm.openForm}
            onClear={() => replaceLines([], 'Calculator cleared')}
          />
        }
      />
      {isPickerOpen && (
        <FoodPickerSheet
          onPick={addFood}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {saveForm.isOpen && <SaveCalculationSheet form={saveForm} />}
    </>
  );
}
