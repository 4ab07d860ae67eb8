import { coachModelTask } from '@tarelka/core/health/coach/modelTask';
import { defineFakeReply } from '../FakeAiService';

const ITEMS = [
  {
    kind: 'move',
    action: 'workout',
    text: {
      en: 'Do a short session at an easy pace',
      ru: 'Позанимайтесь недолго в спокойном темпе',
    },
  },
  {
    kind: 'food',
    action: 'addFood',
    text: { en: 'Build dinner around vegetables', ru: 'Сделайте овощи основой ужина' },
  },
  {
    kind: 'habit',
    action: 'water',
    text: { en: 'Drink 2 liters of water', ru: 'Выпейте 2 литра воды' },
  },
] as const;

export const fakeReplies = [
  defineFakeReply(coachModelTask, ({ language, workouts }) => ({
    items: ITEMS.map(({ kind, action, text }) => ({
      kind,
      action,
      text: text[language],
      workoutId: (action === 'workout' && workouts[0]?.id) || null,
      walkMinutes: null,
      waterMl: action === 'water' ? 2000 : null,
      nutrient: action === 'addFood' ? ('fiber' as const) : null,
    })),
  })),
];
