import type { Sql } from '../types/database.type';
import type { Settings } from '../types/settings.type';

export const DEFAULT_SETTINGS: Settings = {
  sex: null,
  pregnantOrBreastfeeding: false,
  showCalculatorShare: true,
  eatingStyle: 'mixed',
  units: 'metric',
  heightCm: null,
  weightKg: null,
  planDay: 1,
};

export async function readSettings(sql: Sql): Promise<Settings> {
  const rows = await sql.all<{ name: string; json: string }>(
    'SELECT name, json FROM settings',
  );
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.json)])),
  };
}

/** Stores all the changes or none. */
export async function writeSettings(sql: Sql, changes: Partial<Settings>) {
  const entries = Object.entries(changes);
  await sql.run(
    `INSERT OR REPLACE INTO settings VALUES ${entries.map(() => '(?, ?)').join()}`,
    entries.flatMap(([name, value]) => [name, JSON.stringify(value)]),
  );
}
