import type { AppServices } from '../services/platform/common/AppServices';

/** The web has no widgets; Android and iOS each have their own version of this module. */
export function registerWidgets(_services: AppServices): void {}
