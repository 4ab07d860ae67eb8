import type { AppServices } from '../services/AppServices';

export function registerWidgets(_services: AppServices): void {}
