import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { ToastContext, type Toast } from '../context/ToastContext';
import { ToastBar } from './ToastBar';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

interface Outlets {
  bar: ReactNode;
  topmost: string | undefined;
  setOutlets: Dispatch<SetStateAction<string[]>>;
}

const OutletsContext = createContext<Outlets | null>(null);

const offersUndo = (toast: Toast) => toast.action?.label === 'Undo';

export function ToastProvider({ children }: { children: ReactNode }) {
  // Undo toasts pile up, so that several quick removals can all be undone, the latest first.
  const [pile, setPile] = useState<Toast[]>([]);
  const [outlets, setOutlets] = useState<string[]>([]);
  const toast = pile.at(-1);
  const show = useCallback(
    (next: Toast) =>
      setPile(older => [
        ...(offersUndo(next) ? older.filter(offersUndo) : []),
        next,
      ]),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setPile([]),
      toast.action || toast.failure ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const bar = toast && (
    <ToastBar
      toast={toast}
      onAction={() => {
        setPile(older => older.filter(other => other !== toast));
        toast.action?.onPress();
      }}
      onDismiss={() => setPile([])}
    />
  );
  return (
    <ToastContext value={show}>
      <OutletsContext value={{ bar, topmost: outlets.at(-1), setOutlets }}>
        {children}
      </OutletsContext>
    </ToastContext>
  );
}

/** Where the toast may stand. The newest outlet shows it, so that a sheet never covers it. */
export function ToastOutlet() {
  const id = useId();
  const outlets = use(OutletsContext);
  if (!outlets) throw new Error('ToastOutlet needs a ToastProvider above it.');
  const { bar, topmost, setOutlets } = outlets;

  useEffect(() => {
    setOutlets(ids => [...ids, id]);
    return () => setOutlets(ids => ids.filter(other => other !== id));
  }, [id, setOutlets]);

  return topmost === id ? bar : null;
}
