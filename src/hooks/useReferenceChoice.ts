import { getChangesForSex } from '../helpers/reference.helper';
import type { Sex } from '../types/settings.type';
import { useChangeSettings, useSettings } from './useSettings';
import { useUndoOffer } from './useUndoOffer';

/** The settings that select the daily reference, and the actions that change them. */
export function useReferenceChoice() {
  const { sex, pregnantOrBreastfeeding } = useSettings();
  const changeSettings = useChangeSettings();
  const offerUndo = useUndoOffer();

  async function clearChoice() {
    const { ok } = await changeSettings(getChangesForSex(null));
    if (ok)
      offerUndo('Daily reference cleared', () =>
        changeSettings({ sex, pregnantOrBreastfeeding }),
      );
  }

  return {
    sex,
    pregnantOrBreastfeeding,
    setSex: (newSex: Sex) => changeSettings(getChangesForSex(newSex)),
    setPregnantOrBreastfeeding: (value: boolean) =>
      changeSettings({ sex: 'woman', pregnantOrBreastfeeding: value }),
    clearChoice,
  };
}
