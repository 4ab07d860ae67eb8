import {
  lighteningModelTask,
  translationModelTask,
} from '@tarelka/core/cooking/recipes/modelTasks';
import { defineFakeReply, type FakeReply } from '../FakeAiService';

const TRANSLATED_TITLES = { en: 'Sample translation', ru: 'Образец перевода' };

export const fakeReplies: FakeReply[] = [
  defineFakeReply(translationModelTask, ({ text, language }) => ({
    ...text,
    title: TRANSLATED_TITLES[language],
  })),
  defineFakeReply(lighteningModelTask, () => ({ rejectedIndexes: [], proposals: [] })),
];
