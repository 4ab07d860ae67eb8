import {
  identifyPhotoTask,
  identifyPhrasesTask,
  type ModelItem,
} from '@tarelka/core/diary/capture/modelTasks';
import { defineFakeReply } from '../FakeAiService';

const PHOTO_ITEMS: ModelItem[] = [
  {
    nameEn: 'Chicken breast',
    nameRu: 'Куриная грудка',
    grams: 200,
    confidence: 'high',
    per100g: { kcal: 160, protein: 31, fat: 4, carbs: 0, sugar: 0, fiber: 0 },
  },
  {
    nameEn: 'Boiled rice',
    nameRu: 'Рис отварной',
    grams: 150,
    confidence: 'high',
    per100g: { kcal: 125, protein: 3, fat: 0, carbs: 28, sugar: 0, fiber: 0 },
  },
  {
    nameEn: 'Broccoli',
    nameRu: 'Брокколи',
    grams: 80,
    confidence: 'low',
    per100g: { kcal: 35, protein: 2, fat: 0, carbs: 7, sugar: 1, fiber: 3 },
  },
];

export const fakeReplies = [
  defineFakeReply(identifyPhotoTask, () => ({
    items: PHOTO_ITEMS,
    titleEn: 'Chicken with rice and broccoli',
    titleRu: 'Курица с рисом и брокколи',
  })),
  // Without items, a phrase that the parser does not know stays visibly unrecognized.
  defineFakeReply(identifyPhrasesTask, () => ({ items: [] })),
];
