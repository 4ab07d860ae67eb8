import type { WidgetsServices } from '../../src/services/widgets/types';

export function createWidgetsTestServices(): WidgetsServices {
  return {};
}
