import { useFormatters } from '../../platform/common/useFormatters';

/** Returns a function that formats the local date of an instant; its last word never wraps alone. */
export function useInstantDateFormatter(): (instant: string) => string {
  const { formatTime } = useFormatters();
  return (instant) => formatTime(instant, 'LL').replace(/ (?=\S+$)/, '\u00a0');
}
