import type { ServerModule } from '../../../serverModule';
import { shoppingMarks, shoppingProducts, shoppingSources } from './tables';

export const shoppingModule: ServerModule = {
  syncedTables: { shoppingSources, shoppingMarks, shoppingProducts },
};
