import { resolveServerPath } from '../../../paths';

export interface LabelServices {
  /** The module that the OCR process runs: a build of `label.worker.ts`. */
  labelWorkerPath: string;
}

export function createLabelServices(): LabelServices {
  return { labelWorkerPath: resolveServerPath('dist/label.worker.js') };
}
