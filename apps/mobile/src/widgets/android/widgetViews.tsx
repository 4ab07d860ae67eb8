import type { Language } from '@tarelka/core/platform/common/language';
import { clampNumber } from '@tarelka/core/platform/common/numbers';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type TextWidgetStyle,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import {
  radii,
  spacing,
  themes,
  typography,
  type ColorName,
  type TextVariant,
  type Theme,
} from '../../constants/theme';
import {
  buildCalorieContent,
  buildWaterContent,
  getSignedOutMessage,
  type WidgetContent,
} from '../widgetContent';
import type { DayTotals } from '../widgetData';
import { WATER_WIDGET } from '../widgetNames';

export const ADD_GLASS_ACTION = 'ADD_GLASS';

const RING_RADIUS = 45;
const RING_SIZE_RANGE = { min: 72, max: 160 };
const FOOTER_HEIGHT = 24;
const BUTTON_HEIGHT = 48;
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

type WidgetColors = Record<ColorName, HexColor>;

function getFrameStyle(colors: WidgetColors): FlexWidgetStyle {
  return {
    ...CENTERED,
    width: 'match_parent',
    height: 'match_parent',
    padding: spacing.sm,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  };
}

function getTextStyle(variant: TextVariant, color: HexColor): TextWidgetStyle {
  return {
    color,
    textAlign: 'center',
    fontSize: typography[variant].fontSize,
    fontWeight: variant === 'small' ? 'normal' : 'bold',
  };
}

function buildRingSvg(fraction: number, colors: WidgetColors): string {
  const circumference = 2 * Math.PI * RING_RADIUS;
  const circle = `<circle cx="50" cy="50" r="${RING_RADIUS}" fill="none" stroke-width="9"`;
  const arc = `${circle} stroke="${colors.accent}" stroke-linecap="round" stroke-dasharray="${circumference * fraction} ${circumference}" transform="rotate(-90 50 50)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${circle} stroke="${colors.track}"/>${fraction > 0 ? arc : ''}</svg>`;
}

function renderCalories(
  content: WidgetContent,
  colors: WidgetColors,
  { width, height }: WidgetInfo,
): ReactElement {
  const ringSize = clampNumber(
    Math.min(width, height - FOOTER_HEIGHT) - spacing.xl,
    RING_SIZE_RANGE.min,
    RING_SIZE_RANGE.max,
  );
  const ringFrame = { width: ringSize, height: ringSize };
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={content.accessibilityLabel}
      style={getFrameStyle(colors)}
    >
      <OverlapWidget style={ringFrame}>
        <SvgWidget svg={buildRingSvg(content.fraction, colors)} style={ringFrame} />
        <FlexWidget style={{ ...CENTERED, ...ringFrame }}>
          <TextWidget
            text={content.value}
            maxLines={1}
            style={getTextStyle('title', colors.text)}
          />
          <TextWidget
            text={content.caption}
            maxLines={1}
            style={getTextStyle('small', colors.secondary)}
          />
        </FlexWidget>
      </OverlapWidget>
      <TextWidget
        text={content.footer}
        maxLines={1}
        style={{ ...getTextStyle('small', colors.secondary), marginTop: spacing.xs }}
      />
    </FlexWidget>
  );
}

function renderWater(content: WidgetContent, colors: WidgetColors): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${content.value} ${content.caption}`}
      style={getFrameStyle(colors)}
    >
      <TextWidget text={content.value} maxLines={1} style={getTextStyle('heading', colors.water)} />
      <TextWidget
        text={content.caption}
        maxLines={1}
        style={getTextStyle('small', colors.secondary)}
      />
      <FlexWidget
        clickAction={ADD_GLASS_ACTION}
        accessibilityLabel={content.accessibilityLabel}
        style={{
          ...CENTERED,
          width: 'match_parent',
          height: BUTTON_HEIGHT,
          marginTop: spacing.sm,
          borderRadius: radii.panel,
          backgroundColor: colors.water,
        }}
      >
        <TextWidget
          text={content.footer}
          maxLines={1}
          style={getTextStyle('subtitle', colors.onFill)}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

/** Null `totals` show an invitation to open the app. */
export function renderAndroidWidget(
  widgetInfo: WidgetInfo,
  totals: DayTotals | null,
  language: Language,
): WidgetRepresentation {
  function renderTheme(theme: Theme): ReactElement {
    const colors = theme.colors as WidgetColors;
    if (!totals)
      return (
        <FlexWidget
          clickAction="OPEN_APP"
          accessibilityLabel={getSignedOutMessage(language)}
          style={getFrameStyle(colors)}
        >
          <TextWidget
            text={getSignedOutMessage(language)}
            style={getTextStyle('small', colors.text)}
          />
        </FlexWidget>
      );
    return widgetInfo.widgetName === WATER_WIDGET
      ? renderWater(buildWaterContent(totals, language), colors)
      : renderCalories(buildCalorieContent(totals, language), colors, widgetInfo);
  }

  return { light: renderTheme(themes.light), dark: renderTheme(themes.dark) };
}
