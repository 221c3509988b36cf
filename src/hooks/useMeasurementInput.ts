import { useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import {
  MEASUREMENT_FORMATS,
  type MeasurementKey,
} from '../helpers/bodyMeasurement.helper';
import { useChangeSettings, useSettings } from './useSettings';

/** Delays an error so that the prefixes "1" and "18" of "180" do not show one. */
const ERROR_DELAY_MS = 900;

/**
 * Form state for height or weight in the current units. Valid and empty input
 * is stored on each keystroke. Remount the caller when the units change.
 */
export function useMeasurementInput(key: MeasurementKey) {
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const { fields, formatValue, parseTexts } =
    MEASUREMENT_FORMATS[settings.units][key];
  const storedValue = settings[key];

  const [texts, setTexts] = useState(() =>
    storedValue === null ? fields.map(() => '') : formatValue(storedValue),
  );
  // Starts from `storedValue` because the initial texts are rounded for display.
  const [value, setValue] = useState(storedValue);
  const [error, setError] = useState<string>();
  const setErrorDebounced = useDebouncedCallback(setError, ERROR_DELAY_MS);
  const valueBeforeEdit = useRef(storedValue);

  function changeText(fieldIndex: number, text: string) {
    const nextTexts = texts.map((previousText, index) =>
      index === fieldIndex ? text : previousText,
    );
    const parsed = parseTexts(nextTexts);
    const nextValue = parsed.kind === 'number' ? parsed.value : null;
    setTexts(nextTexts);
    setValue(nextValue);

    if (parsed.kind === 'invalid') {
      setErrorDebounced(parsed.message);
      // Reverts a stored valid prefix, such as the 50 of "500" kg.
      changeSettings({ [key]: valueBeforeEdit.current });
    } else {
      setErrorDebounced.cancel();
      setError(undefined);
      changeSettings({ [key]: nextValue });
    }
  }

  function finishEdit() {
    setErrorDebounced.flush();
    if (parseTexts(texts).kind !== 'invalid') valueBeforeEdit.current = value;
  }

  return { fields, texts, value, error, changeText, finishEdit };
}

export type MeasurementInput = ReturnType<typeof useMeasurementInput>;
