import { ExtensionStorage } from '@bacons/apple-targets';

import type { WidgetService } from './WidgetService';

// targets/_shared/AppGroupStorage.swift reads the snapshot with the same two names.
const APP_GROUP = 'group.app.sorrel.coach';
const SNAPSHOT_KEY = 'snapshot';

export function createDeviceWidgetService(): WidgetService {
  const appGroupStorage = new ExtensionStorage(APP_GROUP);

  return {
    async publishSnapshot(snapshot) {
      appGroupStorage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      ExtensionStorage.reloadWidget();
    },
  };
}
