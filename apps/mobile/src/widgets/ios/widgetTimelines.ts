import { GLASS_ML } from '@tarelka/core/diary/entries/water';
import { getDayStartMs } from '@tarelka/core/health/metrics/samples';
import { addDays } from '@tarelka/core/platform/common/dates';
import { getDiaryDate } from '@tarelka/core/platform/common/dayStart';
import type { Widget } from 'expo-widgets';
import { themes, type Colors } from '../../constants/theme';
import { readDiarySettings } from '../../repositories/diary/entries/diarySettingsRepository';
import type { AppServices } from '../../services/platform/common/AppServices';
import {
  buildCalorieContent,
  buildWaterContent,
  getSignedOutMessage,
  readWidgetLanguage,
  type WidgetContent,
} from '../widgetContent';
import {
  importGlassTaps,
  readDayTotals,
  runWithAccountRecords,
  type DayTotals,
} from '../widgetData';

const TIMELINE_DAY_COUNT = 7;
const MAX_DAILY_TAP_COUNT = 24;

/** Stored in UserDefaults, which cannot hold null. The gallery preview has no props at all. */
export interface IosWidgetProps {
  colors?: Record<'light' | 'dark', Colors>;
  /** Shown when there are no `contents`. */
  message?: string;
  /** The content after 0, 1, 2… taps, because the extension has no translations or formatters. */
  contents?: WidgetContent[];
  userId?: string;
  /** Taps on the water button that the app has not imported yet. */
  tapTimesMs?: number[];
}

type Timeline = Pick<Widget<IosWidgetProps>, 'getTimeline' | 'updateTimeline'>;

/**
 * Imports the taps that the extension recorded, since it cannot open the database, and publishes
 * one entry per date, so that the widgets reset at the day start without the app.
 */
export async function refreshIosWidgets(
  services: AppServices,
  widgets: Record<'calories' | 'water', Timeline>,
): Promise<void> {
  const timeMs = services.clock.getTime();
  const language = await readWidgetLanguage();
  const commonProps = {
    colors: { light: themes.light.colors, dark: themes.dark.colors },
    message: getSignedOutMessage(language),
  };
  const previousEntries = await widgets.water.getTimeline();
  const pendingTaps = {
    userId: previousEntries[0]?.props.userId ?? '',
    tapTimesMs: previousEntries.flatMap(({ props }) => props.tapTimesMs ?? []),
  };
  const account = await runWithAccountRecords(services, async (records) => {
    if (pendingTaps.userId === records.userId)
      await importGlassTaps(records, pendingTaps.tapTimesMs);
    const { dayStartHour } = await readDiarySettings(records);
    const days = await Promise.all(
      Array.from({ length: TIMELINE_DAY_COUNT }, (_, index) =>
        readDayTotals(records, addDays(getDiaryDate(timeMs, dayStartHour), index)),
      ),
    );
    return { userId: records.userId, dayStartHour, days: days.filter((totals) => totals !== null) };
  });
  const startHour = account?.dayStartHour ?? 0;
  const today = getDiaryDate(timeMs, startHour);

  function publishTimeline(
    widget: Timeline,
    listContents: (totals: DayTotals) => WidgetContent[],
  ): void {
    // The last entry asks the user to open the app. Signed out, it keeps the taps for their account.
    const entryProps: IosWidgetProps[] = account
      ? [
          ...account.days.map((totals) => ({
            userId: account.userId,
            contents: listContents(totals),
          })),
          {},
        ]
      : [pendingTaps];
    widget.updateTimeline(
      entryProps.map((props, index) => ({
        date: new Date(new Date(getDayStartMs(addDays(today, index))).setHours(startHour)),
        props: { ...commonProps, ...props },
      })),
    );
  }

  publishTimeline(widgets.calories, (totals) => [buildCalorieContent(totals, language)]);
  publishTimeline(widgets.water, (totals) =>
    Array.from({ length: MAX_DAILY_TAP_COUNT + 1 }, (_, tapCount) =>
      buildWaterContent(
        { ...totals, waterMl: totals.waterMl + tapCount * GLASS_ML[totals.unitSystem] },
        language,
      ),
    ),
  );
}
