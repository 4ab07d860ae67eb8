import { LEGAL_DOCUMENTS } from '@tarelka/core/legal/documents';
import { generateFile } from './generateFile';

generateFile('legal.catalog', ['../core/src/legal'], () => JSON.stringify(LEGAL_DOCUMENTS));
