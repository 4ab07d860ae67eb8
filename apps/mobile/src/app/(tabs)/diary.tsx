import { localDateSchema } from '@tarelka/core/platform/common/dates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlannedMealRow } from '../../components/cooking/planning/PlannedMealRow';
import { DiaryScreen } from '../../components/diary/entries/DiaryScreen';
import { PendingBarcodeRows } from '../../components/diary/scanning/PendingBarcodeRows';

export default function DiaryRoute(): ReactElement {
  const parameters = useLocalSearchParams();
  const date = localDateSchema.safeParse(parameters.date).data ?? null;
  return (
    <DiaryScreen
      key={[date, parameters.openedAt].join()}
      initialDate={date}
      renderExtraRows={(section) => (
        <>
          <PendingBarcodeRows section={section} />
          <PlannedMealRow section={section} />
        </>
      )}
    />
  );
}
