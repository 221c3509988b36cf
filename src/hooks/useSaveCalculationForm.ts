import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useToast } from '../context/ToastContext';
import {
  MAX_CALCULATION_NAME_LENGTH,
  validateLinesForSaving,
} from '../helpers/savedCalculation.helper';
import { readName } from '../helpers/text.helper';
import type { CalculatorLine } from '../types/calculation.type';
import { useSavedCalculationActions } from './useSavedCalculations';

type SaveStep = 'closed' | 'invalidLines' | 'enterName' | 'limitReached';

/** State of the save flow for `lines`. The typed name is kept until a save succeeds. */
export function useSaveCalculationForm(lines: CalculatorLine[]) {
  const showToast = useToast();
  const { saveCalculation } = useSavedCalculationActions();
  const [step, setStep] = useState<SaveStep>('closed');
  const [nameText, setNameText] = useState('');
  const [nameError, setNameError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  const validation = validateLinesForSaving(lines);
  if (step === 'invalidLines' && validation.ok) setStep('closed');

  function openForm() {
    setNameError(undefined);
    setStep(validation.ok ? 'enterName' : 'invalidLines');
  }

  const closeForm = () => setStep('closed');

  function changeName(text: string) {
    setNameText(text);
    setNameError(undefined);
  }

  async function submitForm() {
    if (isSaving || !validation.ok) return;
    const { name, error } = readName(nameText, MAX_CALCULATION_NAME_LENGTH);
    setNameError(error);
    if (name === undefined) return;

    Keyboard.dismiss();
    setIsSaving(true);
    const result = await saveCalculation(name, validation.lines);
    setIsSaving(false);
    if (result === 'limitReached') setStep('limitReached');
    if (result === 'saved') {
      setNameText('');
      closeForm();
      showToast({ message: `Saved “${name}”` });
    }
  }

  return {
    isOpen: step === 'enterName' || step === 'limitReached',
    hasReachedLimit: step === 'limitReached',
    linesError:
      step === 'invalidLines' && !validation.ok
        ? validation.message
        : undefined,
    lineCount: lines.length,
    nameText,
    nameError,
    openForm,
    closeForm,
    changeName,
    submitForm,
  };
}

export type SaveCalculationForm = ReturnType<typeof useSaveCalculationForm>;
