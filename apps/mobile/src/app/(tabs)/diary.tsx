import { localDateSchema } from '@tarelka/core/platform/common/dates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DiaryScreen } from '../../components/diary/entries/DiaryScreen';

export default function DiaryRoute(): ReactElement {
  const date = localDateSchema.safeParse(useLocalSearchParams().date).data ?? null;
  return <DiaryScreen key={date} initialDate={date} />;
}
