import type { ServerModule } from '../../../serverModule';
import { reminders } from './tables';

export const remindersModule: ServerModule = { syncedTables: { reminders } };
