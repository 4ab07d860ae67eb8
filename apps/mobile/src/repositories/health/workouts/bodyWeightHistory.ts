import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { loadTargetResolver } from '../../diary/targets/targetRepository';
import type { RecordReader } from '../../platform/sync/RecordReader';

/** Returns the weight that a date's targets use. A date without inputs takes the earliest known weight. */
export async function loadBodyWeightResolver(
  reader: RecordReader,
): Promise<(date: LocalDate) => number | null> {
  const resolveTargets = await loadTargetResolver(reader);
  const [firstChange] = await reader.listRecords('targetChanges', {
    orderBy: "fields ->> '$.createdAt'",
    limit: 1,
  });
  return (date) => resolveTargets(date)?.inputs?.weightKg ?? firstChange?.inputs.weightKg ?? null;
}
