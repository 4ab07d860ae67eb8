import { proposeFoodsTask } from '@tarelka/core/cooking/suggestions/modelTask';
import { defineFakeReply } from '../FakeAiService';

const ITEMS = [
  { name: 'Chili con carne', grams: 300 },
  { name: 'Peanuts', grams: 30 },
  { name: 'Tuna salad', grams: 180 },
  { name: 'Black beans', grams: 170 },
  { name: 'Omelet', grams: 150 },
  { name: 'Tempeh', grams: 100 },
  { name: 'Minestrone', grams: 350 },
  { name: 'Trout', grams: 150 },
];

export const fakeReplies = [defineFakeReply(proposeFoodsTask, () => ({ items: ITEMS }))];
