import type { KeyValueStore } from '@/storage/KeyValueStore';

import type { WidgetService } from './WidgetService';

/**
 * The .ios and .android files implement it, so that each bundle holds only its own widget library.
 * Call it at the top level of the entry file: Android runs that file without the app to redraw a widget.
 */
export function createDeviceWidgetService(keyValueStore: KeyValueStore): WidgetService;
