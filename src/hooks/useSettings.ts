import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import { getDailyReference } from '../helpers/reference.helper';
import {
  DEFAULT_SETTINGS,
  readSettings,
  writeSettings,
} from '../storage/settings.storage';
import type { Sql } from '../types/database.type';
import type { Settings } from '../types/settings.type';
import { useStoredWrite } from './useStoredWrite';

const SETTINGS_KEY = ['settings'];

export const settingsQuery = (db: Sql) =>
  queryOptions({
    queryKey: SETTINGS_KEY,
    queryFn: () => readSettings(db),
    gcTime: Infinity,
  });

export const useSettings = (): Settings =>
  useQuery(settingsQuery(useAppParts().db)).data ?? DEFAULT_SETTINGS;

export function useChangeSettings() {
  const write = useStoredWrite<Settings>(SETTINGS_KEY);
  return useCallback(
    (changes: Partial<Settings>) =>
      write(
        db => writeSettings(db, changes),
        settings => ({ ...settings, ...changes }),
      ),
    [write],
  );
}

/** Grams of protein a day, or null until the user has chosen. */
export const useDailyReference = (): number | null =>
  useQuery({ ...settingsQuery(useAppParts().db), select: getDailyReference })
    .data ?? null;
