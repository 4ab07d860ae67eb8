import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { HOUR_MS } from '@tarelka/core/common/clock';
import { addDays, formatInstant, listDates } from '@tarelka/core/common/dates';
import { GLASS_ML } from '@tarelka/core/diary/water';
import { generateSampleDiary } from '@tarelka/dev-fakes/sampleDiary';
import { SEEDED_DAY_COUNT, type SeedContext } from './seedContext';

const GLASS_COUNTS = [7, 8, 6, 9, 5, 8];
const TODAY_GLASS_COUNT = 3;

/** Today ends after lunch, so that there is something left to log. */
export async function seedDiary({ demoUser, today }: SeedContext): Promise<void> {
  const dates = listDates(addDays(today, 1 - SEEDED_DAY_COUNT), SEEDED_DAY_COUNT);
  const entries = generateSampleDiary(loadCatalog(), dates).filter(
    ({ date, meal }) => date < today || meal === 'breakfast' || meal === 'lunch',
  );
  const waterLogs = dates.flatMap((date, dateIndex) =>
    Array.from(
      {
        length:
          date === today ? TODAY_GLASS_COUNT : (GLASS_COUNTS[dateIndex % GLASS_COUNTS.length] ?? 0),
      },
      (_, index) => ({
        date,
        ml: GLASS_ML,
        createdAt: formatInstant(Date.parse(`${date}T07:30`) + index * 1.5 * HOUR_MS),
      }),
    ),
  );
  await demoUser.saveRecords('diaryEntries', entries);
  await demoUser.saveRecords('waterLogs', waterLogs);
}
