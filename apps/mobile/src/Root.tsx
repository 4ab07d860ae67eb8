import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import type { AppServices } from './services/platform/common/AppServices';
import { configureListScheduling } from './services/platform/device/listScheduling';
import { installServices } from './stores/platform/common/servicesStore';
import { registerWidgets } from './widgets/registerWidgets';

const routeContext = require.context('./app', true, /\.tsx?$/);

function Root(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}

/** Starts the app and its home screen widgets with the services of an entry point. */
export function registerApp(services: AppServices): void {
  configureListScheduling();
  installServices(services);
  void preventAutoHideAsync();
  registerRootComponent(Root);
  registerWidgets(services);
}
