import type { ServerModule } from '../../../serverModule';
import { deleteJournalFileJob, writeJournalFileJob } from './journal';

export const journalModule: ServerModule = { jobs: [writeJournalFileJob, deleteJournalFileJob] };
