import { z } from 'zod';
import { defineEndpointTask } from '../../account/ai/aiService';
import { languageSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { coachContextSchema } from './coachContext';
import { coachSuggestionSchema, MAX_COACH_ITEM_COUNT } from './coachItem';

export const MAX_PREFERENCE_LENGTH = 300;

export const coachTask = defineEndpointTask({
  name: 'coach',
  summary: 'Propose another daily plan of movement, food and habits',
  input: z.object({
    context: coachContextSchema,
    language: languageSchema,
    previousPlan: z.array(coachSuggestionSchema).max(MAX_COACH_ITEM_COUNT).default([]),
    /** What the user wants to be different; interpreting it requires a model. */
    preference: createTextSchema(MAX_PREFERENCE_LENGTH, 0).default(''),
  }),
  output: z.object({ items: z.array(coachSuggestionSchema).min(1).max(MAX_COACH_ITEM_COUNT) }),
});
