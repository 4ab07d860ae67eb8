import { serveWorkerTasks } from '../../platform/workers/serveWorkerTasks';
import { extractFromImages, extractFromPdf } from './documents/extractFromDocument';
import { extractFromResponse, extractFromText } from './extractFromResponse';

const IMPORT_TASKS = { extractFromText, extractFromResponse, extractFromPdf, extractFromImages };

export type ImportTasks = typeof IMPORT_TASKS;

serveWorkerTasks(IMPORT_TASKS);
