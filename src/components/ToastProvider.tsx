import {
  createContext,
  use,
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
  toast: Toast | null;
  dismiss(): void;
  topmost: string | undefined;
  setOutlets: Dispatch<SetStateAction<string[]>>;
}

const OutletsContext = createContext<Outlets | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outlets, setOutlets] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.failure ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <OutletsContext
        value={{
          toast,
          dismiss: () => setToast(null),
          topmost: outlets.at(-1),
          setOutlets,
        }}
      >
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
  const { toast, dismiss, topmost, setOutlets } = outlets;

  useEffect(() => {
    setOutlets(ids => [...ids, id]);
    return () => setOutlets(ids => ids.filter(other => other !== id));
  }, [id, setOutlets]);

  return toast && topmost === id ? (
    <ToastBar toast={toast} onDismiss={dismiss} />
  ) : null;
}
