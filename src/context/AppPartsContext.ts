import { createContext, use } from 'react';
import type { AppParts } from '../types/app.type';
import type { Database } from '../types/database.type';

export const AppPartsContext = createContext<
  (AppParts & { db: Database }) | null
>(null);

/** What the entry handed in, and the opened database. */
export function useAppParts() {
  const parts = use(AppPartsContext);
  if (!parts) throw new Error('useAppParts needs an opened database above it.');
  return parts;
}
