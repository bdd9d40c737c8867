import { getLocales } from 'expo-localization';

import { type Settings, settingsSchema, type WeightUnit } from '@/types/settings';

import { type KeyValueStore, readStoredValue, writeStoredValue } from './KeyValueStore';

const SETTINGS_KEY = 'settings';
const POUND_REGION_CODES = ['US', 'LR', 'MM'];

export function readSettings(store: KeyValueStore): Settings {
  return (
    readStoredValue(store, SETTINGS_KEY, settingsSchema) ?? {
      units: getLocaleWeightUnit(),
      appearance: 'system',
      soundDefaults: { music: true, cues: true, haptics: true },
    }
  );
}

export function writeSettings(store: KeyValueStore, settings: Settings): void {
  writeStoredValue(store, SETTINGS_KEY, settings);
}

function getLocaleWeightUnit(): WeightUnit {
  const [{ measurementSystem, regionCode }] = getLocales();
  if (measurementSystem) return measurementSystem === 'us' ? 'lb' : 'kg';
  return POUND_REGION_CODES.includes(regionCode ?? '') ? 'lb' : 'kg';
}
