import { serveWorkerTasks } from '../../platform/workers/serveWorkerTasks';
import { readLabel } from './readLabel';

const LABEL_TASKS = { readLabel };

export type LabelTasks = typeof LABEL_TASKS;

serveWorkerTasks(LABEL_TASKS);
