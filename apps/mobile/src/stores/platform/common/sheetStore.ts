import { create } from 'zustand';

/** The presented sheets; the last one is on top. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Returns the function that removes the sheet. */
export function registerSheet(id: string): () => void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, id] }));
  return () =>
    useSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((sheetId) => sheetId !== id),
    }));
}
