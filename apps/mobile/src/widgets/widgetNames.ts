/** The names under which config/widgets.json declares the widgets on both platforms. */
export const WIDGET_NAMES = ['CalorieWidget', 'WaterWidget'] as const;
export const [CALORIE_WIDGET, WATER_WIDGET] = WIDGET_NAMES;
