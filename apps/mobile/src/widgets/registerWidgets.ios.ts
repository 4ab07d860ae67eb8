import { addUserInteractionListener, createWidget } from 'expo-widgets';
import { AppState } from 'react-native';
import type { AppServices } from '../services/platform/common/AppServices';
import { CalorieLayout, WaterLayout } from './ios/widgetLayouts';
import { refreshIosWidgets } from './ios/widgetTimelines';
import { observeWidgetInputs } from './observeWidgetInputs';
import { CALORIE_WIDGET, WATER_WIDGET } from './widgetNames';

export function registerWidgets(services: AppServices): void {
  const widgets = {
    calories: createWidget(CALORIE_WIDGET, CalorieLayout),
    water: createWidget(WATER_WIDGET, WaterLayout),
  };
  const requestRefresh = observeWidgetInputs(() => refreshIosWidgets(services, widgets));
  addUserInteractionListener(requestRefresh);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') requestRefresh();
  });
}
