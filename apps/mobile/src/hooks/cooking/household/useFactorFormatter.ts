import type { TargetAppetite } from '@tarelka/core/cooking/household/eaters';
import { useFormatters } from '../../platform/common/useFormatters';

/** Returns a formatter of a portion factor, which is a range such as "0.9–1.2" if it varies by day. */
export function useFactorFormatter(): (appetite: TargetAppetite) => string {
  const { formatNumber } = useFormatters();
  return ({ factor, dayFactors = [factor] }) =>
    [...new Set([Math.min(...dayFactors), Math.max(...dayFactors)])]
      .map((value) => formatNumber(value, 1))
      .join('–');
}
