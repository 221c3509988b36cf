import { useCallback, useEffect, useState, type ReactNode } from 'react';
import {
  ToastContext,
  ToastOutletContext,
  type Toast,
} from '../context/ToastContext';
import { ToastBar } from './ToastBar';

const TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 10_000;

const offersUndo = (toast: Toast) => toast.action?.label === 'Undo';

export function ToastProvider({ children }: { children: ReactNode }) {
  // Undo toasts form a stack, so consecutive removals can be undone in reverse order.
  const [stack, setStack] = useState<Toast[]>([]);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const toast = stack.at(-1);
  const showToast = useCallback(
    (next: Toast) =>
      setStack(older => [
        ...(offersUndo(next) ? older.filter(offersUndo) : []),
        next,
      ]),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setStack([]),
      toast.action || toast.failure ? LONG_TIMEOUT_MS : TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const bar = toast && (
    <ToastBar
      toast={toast}
      onAction={() => {
        setStack(older => older.filter(other => other !== toast));
        toast.action?.onPress();
      }}
      onDismiss={() => setStack([])}
    />
  );
  return (
    <ToastContext value={showToast}>
      <ToastOutletContext
        value={{ bar, activeOutletId: outletIds.at(-1), setOutletIds }}
      >
        {children}
      </ToastOutletContext>
    </ToastContext>
  );
}
