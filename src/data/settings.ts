import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import type { Sql } from '@/services/sql';

import { putRows } from './rows';

type SettingsRow = {
  id: 1;
  units: Settings['units'];
  temperatureUnit: Settings['temperatureUnit'];
  sleep: string;
  away: string;
  clock24: number | null;
  notifyStepStart: number;
  notifyWarning: number;
};

export async function findSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.all<SettingsRow>('SELECT * FROM settings');
  if (!row) return DEFAULT_SETTINGS;
  return {
    units: row.units,
    temperatureUnit: row.temperatureUnit,
    sleep: JSON.parse(row.sleep),
    away: JSON.parse(row.away),
    clock24: row.clock24 === null ? null : Boolean(row.clock24),
    notifyStepStart: Boolean(row.notifyStepStart),
    notifyWarning: Boolean(row.notifyWarning),
  };
}

export function saveSettings(sql: Sql, settings: Settings): Promise<void> {
  const row: SettingsRow = {
    id: 1,
    units: settings.units,
    temperatureUnit: settings.temperatureUnit,
    sleep: JSON.stringify(settings.sleep),
    away: JSON.stringify(settings.away),
    clock24: settings.clock24 === null ? null : Number(settings.clock24),
    notifyStepStart: Number(settings.notifyStepStart),
    notifyWarning: Number(settings.notifyWarning),
  };
  return putRows(sql, 'settings', [row]);
}
