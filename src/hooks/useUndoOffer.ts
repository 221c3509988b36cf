import { useCallback } from 'react';
import { useToast } from '../context/ToastContext';

/** Gives a function that says what was done and offers Undo. An Undo that fails is offered again, so nothing is lost. */
export function useUndoOffer() {
  const toast = useToast();
  return useCallback(
    (
      message: string,
      undo: () => Promise<{ ok: boolean; failureMessage?: string }>,
    ) => {
      const action = {
        label: 'Undo',
        async onPress() {
          const { ok, failureMessage } = await undo();
          if (ok) return;
          toast({
            message: failureMessage ?? "Couldn't undo that. Please try again.",
            failure: true,
            action,
          });
        },
      };
      toast({ message, action });
    },
    [toast],
  );
}
