export function useWidgetRefresh(): void {}
