import type { Language } from '../../platform/common/language';
import type { LegalDocument, LegalDocumentName } from './legalDocument';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

export const LEGAL_DOCUMENTS: Record<LegalDocumentName, Record<Language, LegalDocument>> = {
  privacy: PRIVACY_POLICY,
  terms: TERMS_OF_USE,
};
