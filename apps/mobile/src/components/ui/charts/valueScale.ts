export const PLOT_HEIGHT = 160;
const PLOT_GUTTER = 8;
const MAX_INTERVAL_COUNT = 5;
const STEP_MULTIPLES = [1, 2, 5];

export interface ValueScale {
  /** Round values that enclose the data, highest first. */
  ticks: number[];
  getY: (value: number) => number;
}

/**
 * Ticks are round multiples of `tickUnit`. A range narrower than 1 is widened to 1, so that noise
 * does not fill the plot.
 */
export function createValueScale(minValue: number, maxValue: number, tickUnit = 1): ValueScale {
  const padding = Math.max(0, 1 - (maxValue - minValue)) / 2;
  const [lowerBound, upperBound] = [Math.max(0, minValue - padding), maxValue + padding];
  const minStep = (upperBound - lowerBound) / MAX_INTERVAL_COUNT;
  const magnitude = tickUnit * 10 ** Math.floor(Math.log10(minStep / tickUnit));
  const step =
    magnitude * (STEP_MULTIPLES.find((multiple) => multiple * magnitude >= minStep) ?? 10);
  const [bottomIndex, topIndex] = [Math.floor(lowerBound / step), Math.ceil(upperBound / step)];
  return {
    ticks: Array.from(
      { length: topIndex - bottomIndex + 1 },
      (_, index) => (topIndex - index) * step,
    ),
    getY: (value) =>
      PLOT_GUTTER +
      ((PLOT_HEIGHT - 2 * PLOT_GUTTER) * (topIndex - value / step)) / (topIndex - bottomIndex),
  };
}
