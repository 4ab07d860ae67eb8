import type { AppServices } from '../../../services/platform/common/AppServices';

let installedServices: AppServices | null = null;

export function installServices(services: AppServices): void {
  installedServices = services;
}

export function getServices(): AppServices {
  if (!installedServices) throw new Error('getServices was called before installServices');
  return installedServices;
}
