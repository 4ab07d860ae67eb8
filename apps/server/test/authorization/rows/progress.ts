import { buildNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { sampleRecords } from '@tarelka/dev-fakes/sampleRecords/profile';
import { SIGNED_IN, type AuthorizationRow } from '../expectations';

const targets = sampleRecords.datedTargets.targets.values;
/** No energy is left, so the request needs no consent to call the model. */
const body = {
  language: 'en',
  meal: 'dinner',
  totals: buildNutrients((key) => (key === 'kcal' ? targets.kcal : null)),
  targets,
  avoidList: [],
  excludedFoodIds: [],
};

export const rows: AuthorizationRow[] = [
  { route: 'POST /ai/suggest-foods', expected: SIGNED_IN, prepareRequest: async () => ({ body }) },
];
