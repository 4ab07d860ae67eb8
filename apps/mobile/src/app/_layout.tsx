import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { renderAvoidedFoodNotice } from '../components/cooking/household/AvoidedFoodNotice';
import { renderTrackedNutrientAmounts } from '../components/diary/review/TrackedNutrientAmounts';
import { TrackedAmountsContext } from '../components/food/foods/NutrientSummary';
import { AvoidNoticeContext } from '../components/food/products/FoodWarnings';
import { AppProviders } from '../components/shell/navigation/AppProviders';
import { CrashScreen } from '../components/shell/navigation/CrashScreen';
import { SessionGate } from '../components/shell/navigation/SessionGate';

/** A screen opened by a link gets the tabs beneath it, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  return <CrashScreen {...props} />;
}

export default function RootLayout(): ReactElement {
  return (
    <TrackedAmountsContext value={renderTrackedNutrientAmounts}>
      <AppProviders>
        <SessionGate>
          <AvoidNoticeContext value={renderAvoidedFoodNotice}>
            <Stack screenOptions={{ headerShown: false }} />
          </AvoidNoticeContext>
        </SessionGate>
      </AppProviders>
    </TrackedAmountsContext>
  );
}
