import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useToday } from '../../../stores/platform/common/clockStore';
import { WaterSheet } from './WaterSheet';

/** Opens today's water for `?action=logWater`. A link alone never logs anything. */
export function LinkedWaterSheet(): ReactElement | null {
  const today = useToday();
  if (useLocalSearchParams().action !== 'logWater') return null;
  return <WaterSheet date={today} onClose={() => router.setParams({ action: undefined })} />;
}
