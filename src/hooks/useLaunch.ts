import { useQuery } from '@tanstack/react-query';
import { prepareDatabase } from '../storage/prepareDatabase';
import type { AppParts } from '../types/app.type';
import { settingsQuery } from './useSettings';

/** Opens the database and reads the settings, so that no screen starts from the defaults. */
export const useLaunch = (parts: AppParts) =>
  useQuery({
    queryKey: ['launch'],
    queryFn: async ({ client }) => {
      const db = await prepareDatabase(parts);
      await client.fetchQuery(settingsQuery(db));
      return db;
    },
    gcTime: Infinity,
  });
