import { readSettings, writeSettings } from '@/storage/settingsStorage';
import type { Settings } from '@/types/settings';

import type { Dependencies } from '../Dependencies';

export function updateSettings(dependencies: Dependencies, changes: Partial<Settings>): void {
  writeSettings(dependencies.keyValueStore, { ...readSettings(dependencies.keyValueStore), ...changes });
  dependencies.refreshDerivedData();
}
