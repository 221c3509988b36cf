import { useCallback } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import { useToast } from '../context/ToastContext';
import { readCalculation } from '../storage/calculations.storage';
import { useAppNavigation } from './useAppNavigation';
import { useCalculatorActions } from './useCalculator';

/** Returns a callback that loads a saved calculation into the calculator and navigates there. */
export function useOpenCalculation() {
  const { db } = useAppParts();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { replaceLines } = useCalculatorActions();

  return useCallback(
    async (id: string) => {
      const calculation = await readCalculation(db, id).catch(() => null);
      if (calculation === null) {
        showToast({
          message: "Couldn't open that calculation. Please try again.",
          failure: true,
        });
        return;
      }
      const { lines, name } = calculation;
      if (await replaceLines(lines, `Opened “${name}”`))
        navigation.popTo('Calculator');
    },
    [db, navigation, replaceLines, showToast],
  );
}
