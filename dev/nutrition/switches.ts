import { REQUEST_TIMEOUT_MS } from '../../src/services/nutrition.service';
import {
  createHttpError,
  NutritionError,
} from '../../src/services/nutritionError';
import type {
  Connection,
  NutritionSource,
} from '../../src/types/nutrition.type';

export type SourceMode = 'normal' | 'slow' | 'offline' | 'error' | '429';

const SLOW_DELAY_MS = REQUEST_TIMEOUT_MS + 2000;
/** Keeps the loading state visible after Retry. */
const ERROR_DELAY_MS = 300;

const waitFor = (delayMs: number, signal: AbortSignal) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new NutritionError('network'));
    });
  });

/** Wraps `source` and `network` so that `setMode` can inject a delay or a failure. */
export function addSwitches(source: NutritionSource, network: Connection) {
  let mode: SourceMode = 'normal';
  const listeners = new Set<() => void>();

  const connection: Connection = {
    isOnline: () => mode !== 'offline' && network.isOnline(),
    subscribe(onChange) {
      listeners.add(onChange);
      const unsubscribeFromNetwork = network.subscribe(onChange);
      return () => {
        listeners.delete(onChange);
        unsubscribeFromNetwork();
      };
    },
  };

  function getInjectedError() {
    if (!connection.isOnline()) return new NutritionError('network');
    if (mode === 'error') return createHttpError(500);
    if (mode === '429') return createHttpError(429);
    return null;
  }

  const nutritionSource: NutritionSource = async (fdcId, signal) => {
    const error = getInjectedError();
    if (error) {
      await waitFor(ERROR_DELAY_MS, signal);
      throw error;
    }
    if (mode === 'slow') await waitFor(SLOW_DELAY_MS, signal);
    return source(fdcId, signal);
  };

  function setMode(nextMode: SourceMode) {
    mode = nextMode;
    listeners.forEach(listener => listener());
  }

  return { nutritionSource, connection, setMode };
}
