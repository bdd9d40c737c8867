import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { type Settings, settingsSchema, type WeightUnit } from '@/types/settings';

import { type KeyValueStore, readStoredValue, writeStoredValue } from './KeyValueStore';

const SETTINGS_KEY = 'settings';
const POUND_REGION_CODES = ['US', 'LR', 'MM'];

const soundOptionSchema = z.boolean().catch(true);

/** Gives each missing or corrupt field its default, and keeps the other fields. */
const storedSettingsSchema = z.object({
  units: settingsSchema.shape.units.catch(getLocaleWeightUnit),
  appearance: settingsSchema.shape.appearance.catch('system'),
  soundDefaults: z
    .object({ music: soundOptionSchema, cues: soundOptionSchema, haptics: soundOptionSchema })
    .catch({ music: true, cues: true, haptics: true }),
});

export function readSettings(store: KeyValueStore): Settings {
  return readStoredValue(store, SETTINGS_KEY, storedSettingsSchema) ?? storedSettingsSchema.parse({});
}

export function writeSettings(store: KeyValueStore, settings: Settings): void {
  writeStoredValue(store, SETTINGS_KEY, settings);
}

function getLocaleWeightUnit(): WeightUnit {
  const [{ measurementSystem, regionCode }] = getLocales();
  if (measurementSystem) return measurementSystem === 'us' ? 'lb' : 'kg';
  return POUND_REGION_CODES.includes(regionCode ?? '') ? 'lb' : 'kg';
}
