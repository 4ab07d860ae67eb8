import { SAMPLE_COACH_CONTEXT } from '@tarelka/dev-fakes/sampleRecords/coach';
import { SIGNED_IN, type AuthorizationRow } from '../expectations';

export const rows: AuthorizationRow[] = [
  {
    route: 'POST /ai/coach',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { context: SAMPLE_COACH_CONTEXT, language: 'en' } }),
  },
];
