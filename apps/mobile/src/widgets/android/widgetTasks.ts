import { requestWidgetUpdate, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import { readDiaryDate } from '../../repositories/diary/entries/diarySettingsRepository';
import type { AppServices } from '../../services/platform/common/AppServices';
import { readWidgetLanguage } from '../widgetContent';
import { logGlass, readDayTotals, runWithAccountRecords } from '../widgetData';
import { WIDGET_NAMES } from '../widgetNames';
import { ADD_GLASS_ACTION, renderAndroidWidget } from './widgetViews';

/** Redraws every placed widget, after logging a glass if `isGlassAdded`. */
export async function refreshAndroidWidgets(
  services: AppServices,
  { isGlassAdded = false } = {},
): Promise<void> {
  const timeMs = services.clock.getTime();
  const totals = await runWithAccountRecords(services, async (records) => {
    if (isGlassAdded) await logGlass(records, timeMs);
    return readDayTotals(records, await readDiaryDate(records, timeMs));
  });
  const language = await readWidgetLanguage();
  for (const widgetName of WIDGET_NAMES)
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (widgetInfo) => renderAndroidWidget(widgetInfo, totals, language),
    });
}

/** Runs headless, whether or not the app is open. */
export async function handleWidgetTask(
  services: AppServices,
  { widgetAction, widgetInfo, clickAction, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return;
  if (widgetAction === 'WIDGET_CLICK')
    return refreshAndroidWidgets(services, { isGlassAdded: clickAction === ADD_GLASS_ACTION });
  const totals = await runWithAccountRecords(services, async (records) =>
    readDayTotals(records, await readDiaryDate(records, services.clock.getTime())),
  );
  renderWidget(renderAndroidWidget(widgetInfo, totals, await readWidgetLanguage()));
}
