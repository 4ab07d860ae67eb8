import { WEEK_DAY_COUNT } from '@tarelka/core/cooking/planning/slots';
import { createWeekContent } from '@tarelka/core/cooking/shopping/requirements';
import { parseTypedItems } from '@tarelka/core/cooking/shopping/typedItems';
import { addDays, getWeekStart } from '@tarelka/core/platform/common/dates';
import { createSampleContext, saveSamplePlan } from '../samplePlans';
import type { SeedContext } from './seedContext';

export async function seedPlanning({ demoUser, today }: SeedContext): Promise<void> {
  const weekStart = getWeekStart(today);
  const context = createSampleContext({
    people: 3,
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
}
