/** How long a task may compute before it lets the screen draw and handle touches. */
const TIME_SLICE_MS = 20;

/** Await it between units of work. It calls `onYield` and yields when the time slice has ended. */
export type TimeSlicer = (onYield?: () => void) => Promise<void>;

export function createTimeSlicer(): TimeSlicer {
  let sliceStartMs = performance.now();
  return async (onYield) => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    onYield?.();
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartMs = performance.now();
  };
}
