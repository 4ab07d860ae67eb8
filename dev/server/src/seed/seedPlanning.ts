import { parseTypedStock } from '@tarelka/core/cooking/pantry/stock';
import { WEEK_DAY_COUNT } from '@tarelka/core/cooking/planning/slots';
import { createWeekContent } from '@tarelka/core/cooking/shopping/requirements';
import { parseTypedItems } from '@tarelka/core/cooking/shopping/typedItems';
import { addDays, getWeekStart, getYear } from '@tarelka/core/platform/common/dates';
import { createSampleContext, createSampleEater, saveSamplePlan } from '../samplePlans';
import type { SeedContext } from './seedContext';

export async function seedPlanning({ demoUser, today }: SeedContext): Promise<void> {
  const weekStart = getWeekStart(today);
  const context = createSampleContext({
    people: 3,
    isBatchCooking: true,
    eaters: [
      createSampleEater(
        'Anna',
        { kind: 'size', size: 'small' },
        { userId: demoUser.id, createdAt: '2026-01-01T08:00:00.000Z' },
      ),
      createSampleEater(
        'Pavel',
        { kind: 'size', size: 'large' },
        { createdAt: '2026-01-01T08:01:00.000Z' },
      ),
      createSampleEater(
        'Masha',
        { kind: 'child', birthYear: getYear(today) - 7 },
        {
          avoid: [{ preset: 'egg' }],
          dislike: [{ preset: 'mushrooms' }],
          weekdayMeals: ['dinner', 'snack'],
        },
      ),
    ],
    avoid: [{ preset: 'peanuts' }, { text: 'liver' }],
    like: [{ preset: 'fish' }, { text: 'soup' }],
  });
  await saveSamplePlan(demoUser, addDays(weekStart, -WEEK_DAY_COUNT), context);
  const slots = await saveSamplePlan(demoUser, weekStart, context);
  const sources = [{ content: createWeekContent(slots, today, context, context.catalog) }];
  await demoUser.saveRecords('shoppingSources', sources);
  const typedItems = parseTypedItems('baking paper, 2 packs of tea', context.catalog);
  await demoUser.saveRecords(
    'shoppingSources',
    typedItems.map((content) => ({ content })),
  );
  await demoUser.saveRecords(
    'pantryItems',
    parseTypedStock(
      '1 kg rice, 4 onions, 500 ml olive oil, 300 g broccoli',
      today,
      context.catalog,
    ),
  );
}
