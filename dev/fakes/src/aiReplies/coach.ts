import { coachModelTask } from '@tarelka/core/health/coach/modelTask';
import { defineFakeReply } from '../FakeAiService';

const ITEMS = [
  {
    kind: 'move',
    text: {
      en: 'Do a short session at an easy pace',
      ru: 'Позанимайтесь недолго в спокойном темпе',
    },
    reason: { en: 'It fits into a busy day.', ru: 'Это получится даже в загруженный день.' },
  },
  {
    kind: 'food',
    text: { en: 'Build dinner around vegetables', ru: 'Сделайте овощи основой ужина' },
    reason: {
      en: 'They add fiber and volume.',
      ru: 'В них много клетчатки, и они хорошо насыщают.',
    },
  },
  {
    kind: 'habit',
    text: { en: 'Put screens away before bed', ru: 'Отложите телефон перед сном' },
    reason: {
      en: 'A quiet evening makes it easier to fall asleep.',
      ru: 'После спокойного вечера легче уснуть.',
    },
  },
] as const;

export const fakeReplies = [
  defineFakeReply(coachModelTask, ({ language, workouts }) => ({
    items: ITEMS.map(({ kind, text, reason }) => ({
      kind,
      text: text[language],
      reason: reason[language],
      workoutId: (kind === 'move' && workouts[0]?.id) || null,
    })),
  })),
];
