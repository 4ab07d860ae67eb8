import { LEGAL_DOCUMENTS } from '@tarelka/core/account/legal/documents';
import { generateFile } from './generateFile';

generateFile('legal.catalog', ['../core/src/account/legal'], () => JSON.stringify(LEGAL_DOCUMENTS));
