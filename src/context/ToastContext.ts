import {
  createContext,
  use,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  failure?: boolean;
}

export const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Gives a function that shows a passing message, in place of the one before. */
export const useToast = () => use(ToastContext);

interface ToastOutlets {
  bar: ReactNode;
  activeOutletId: string | undefined;
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

export const ToastOutletContext = createContext<ToastOutlets | null>(null);
