import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../types/database.type';

export const openDeviceDatabase = (): Promise<SqlConnection> =>
  openDatabaseAsync('proteinary.db');
