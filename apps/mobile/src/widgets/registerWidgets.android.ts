import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { AppServices } from '../services/platform/common/AppServices';
import { handleWidgetTask, refreshAndroidWidgets } from './android/widgetTasks';
import { observeWidgetInputs } from './observeWidgetInputs';

export function registerWidgets(services: AppServices): void {
  registerWidgetTaskHandler((task) => handleWidgetTask(services, task));
  observeWidgetInputs(() => refreshAndroidWidgets(services));
}
