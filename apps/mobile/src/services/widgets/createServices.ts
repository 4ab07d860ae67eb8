import type { WidgetsServices } from './types';

export function createWidgetsServices(): WidgetsServices {
  return {};
}
