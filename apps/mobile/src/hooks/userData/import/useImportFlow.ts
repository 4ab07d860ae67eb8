import type { UnitSystem } from '@tarelka/core/account/profile/profile';
import { getErrorCode } from '@tarelka/core/platform/api/errors';
import type { ImportPlan } from '@tarelka/core/userData/import/importPlan';
import { scaleProgress } from '@tarelka/core/userData/import/progress';
import type { ImportCandidates } from '@tarelka/core/userData/import/records/buildImportRecords';
import type { DateOrder } from '@tarelka/core/userData/import/tables/dateCells';
import { useState } from 'react';
import type { PastImport } from '../../../repositories/userData/import/importRepository';
import { requestPremium } from '../../../stores/account/premium/paywallStore';
import { runImport } from '../../../stores/userData/import/importStore';
import {
  pickFileToImport,
  previewImport,
  readImportCandidates,
  type ImportQuestions,
} from '../../../stores/userData/import/prepareImport';
import { useProgressTask } from './useProgressTask';

/** The part of reading a file that precedes the comparison with the stored records. */
const READING_FRACTION = 0.95;

type ImportStep =
  | { name: 'choose'; error?: unknown }
  | { name: 'reading' | 'saving' }
  | { name: 'dateOrder'; example: string; onAnswer: (order: DateOrder) => void }
  | { name: 'unitSystem'; example: number; onAnswer: (unitSystem: UnitSystem) => void }
  | { name: 'preview'; candidates: ImportCandidates; plan: ImportPlan }
  | { name: 'interrupted'; candidates: ImportCandidates; error: unknown }
  | { name: 'done'; plan: ImportPlan; pastImport: PastImport };

interface ImportFlow {
  step: ImportStep;
  percent: number;
  chooseFile: () => Promise<void>;
  /** Compares `candidates` with the stored records again. */
  showPreview: (candidates: ImportCandidates) => Promise<void>;
  requestPremiumUpgrade: (candidates: ImportCandidates) => Promise<void>;
  savePlan: (candidates: ImportCandidates, plan: ImportPlan) => Promise<void>;
  stopSaving: () => void;
  restartFlow: () => void;
}

export function useImportFlow(): ImportFlow {
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const { percent, startTask, cancelTask } = useProgressTask();

  async function promptUser<Answer>(
    createStep: (onAnswer: (answer: Answer) => void) => ImportStep,
  ): Promise<Answer> {
    const answer = await new Promise<Answer>((resolve) => setStep(createStep(resolve)));
    setStep({ name: 'reading' });
    return answer;
  }

  const questions: ImportQuestions = {
    askDateOrder: (example) =>
      promptUser<DateOrder>((onAnswer) => ({ name: 'dateOrder', example, onAnswer })),
    askUnitSystem: (example) =>
      promptUser<UnitSystem>((onAnswer) => ({ name: 'unitSystem', example, onAnswer })),
  };

  function showReadingError(error: unknown): void {
    if (getErrorCode(error) !== 'cancelled') setStep({ name: 'choose', error });
  }

  async function readChosenFile(): Promise<void> {
    const file = await pickFileToImport();
    if (!file) return;
    const reportProgress = startTask();
    setStep({ name: 'reading' });
    const candidates = await readImportCandidates(
      file,
      questions,
      scaleProgress(reportProgress, 0, READING_FRACTION),
    );
    const plan = await previewImport(
      candidates,
      scaleProgress(reportProgress, READING_FRACTION, 1),
    );
    setStep({ name: 'preview', candidates, plan });
  }

  async function showPreview(candidates: ImportCandidates): Promise<void> {
    setStep({ name: 'reading' });
    await previewImport(candidates, startTask()).then(
      (plan) => setStep({ name: 'preview', candidates, plan }),
      showReadingError,
    );
  }

  return {
    step,
    percent,
    showPreview,
    chooseFile: () => readChosenFile().catch(showReadingError),
    async requestPremiumUpgrade(candidates) {
      if (await requestPremium('savedRecipes')) await showPreview(candidates);
    },
    async savePlan(candidates, plan) {
      setStep({ name: 'saving' });
      await runImport(plan, startTask()).then(
        (pastImport) => setStep({ name: 'done', plan, pastImport }),
        (error: unknown) => setStep({ name: 'interrupted', candidates, error }),
      );
    },
    stopSaving: cancelTask,
    restartFlow() {
      cancelTask();
      setStep({ name: 'choose' });
    },
  };
}
