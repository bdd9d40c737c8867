import { PixelRatio } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';

import type { KeyValueStore } from '@/storage/KeyValueStore';
import { toLocalDate } from '@/utils/localDate';

import { renderTodayWidget } from './android/TodayWidget';
import { getDayContent } from './dayContent';
import type { WidgetService } from './WidgetService';

/** The widget's `name` in app.json. */
const WIDGET_NAME = 'Today';
const SNAPSHOT_KEY = 'widgetSnapshot';
const REDRAW_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

export function createDeviceWidgetService(keyValueStore: KeyValueStore): WidgetService {
  // The headless task has no open database and no stores, so both paths draw from the stored snapshot.
  function renderStoredSnapshot({ width, height }: WidgetInfo) {
    const content = getDayContent(keyValueStore.getString(SNAPSHOT_KEY), toLocalDate(Date.now()));
    return renderTodayWidget(content, { width, height, fontScale: PixelRatio.getFontScale() });
  }

  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (REDRAW_ACTIONS.includes(widgetAction)) renderWidget(renderStoredSnapshot(widgetInfo));
  });

  return {
    async publishSnapshot(snapshot) {
      keyValueStore.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredSnapshot });
    },
  };
}
