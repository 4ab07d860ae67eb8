export function configureListScheduling(): void {
  // Native lists need no configuration.
}
