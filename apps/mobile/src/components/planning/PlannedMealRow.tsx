import type { DiarySection } from '@tarelka/core/diary/entry';

export function PlannedMealRow(_props: { section: DiarySection }): null {
  return null;
}
