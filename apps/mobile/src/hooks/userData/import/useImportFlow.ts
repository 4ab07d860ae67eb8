import { getErrorCode } from '@tarelka/core/platform/api/errors';
import type { ImportPlan } from '@tarelka/core/userData/import/importPlan';
import type { NamedFile } from '@tarelka/core/userData/import/importTypes';
import { scaleProgress } from '@tarelka/core/userData/import/progress';
import type {
  ImportCandidates,
  ImportOptions,
  WeightSystem,
} from '@tarelka/core/userData/import/records/buildImportRecords';
import type { DateOrder } from '@tarelka/core/userData/import/tables/dateCells';
import type { ColumnOverrides, TableColumns } from '@tarelka/core/userData/import/tables/layouts';
import type { GuessedColumn } from '@tarelka/core/userData/import/tables/uncertainty';
import { useRef, useState } from 'react';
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
/** A larger plan is computed again behind the progress screen. */
const MAX_INLINE_RECORD_COUNT = 2000;

type ImportStep =
  | { name: 'choose'; error?: unknown }
  | { name: 'reading' | 'saving' }
  | {
      name: 'columnKind';
      table: TableColumns;
      column: GuessedColumn;
      onAnswer: (isConfirmed: boolean) => void;
    }
  | { name: 'year'; example: string; onAnswer: (year: number) => void }
  | { name: 'dateOrder'; example: string; onAnswer: (order: DateOrder) => void }
  | {
      name: 'unitSystem';
      example: number;
      isLifted?: boolean;
      onAnswer: (unitSystem: WeightSystem) => void;
    }
  | { name: 'preview'; candidates: ImportCandidates; plan: ImportPlan }
  | { name: 'columns'; table: TableColumns; isOptional: boolean; onBack: () => void }
  | { name: 'interrupted'; candidates: ImportCandidates; error: unknown }
  | { name: 'done'; plan: ImportPlan; pastImport: PastImport };

interface ChosenFile {
  file: NamedFile;
  overridesByFile: Map<string, ColumnOverrides>;
}

interface ImportFlow {
  step: ImportStep;
  percent: number;
  chooseFile: () => Promise<void>;
  /** Compares `candidates` with the stored records again. */
  showPreview: (candidates: ImportCandidates) => Promise<void>;
  changeOptions: (candidates: ImportCandidates, options: ImportOptions) => Promise<void>;
  editColumns: (table: TableColumns) => void;
  /** Reads the file again with `overrides` for its table `fileName`. */
  applyColumns: (fileName: string, overrides: ColumnOverrides) => Promise<void>;
  requestPremiumUpgrade: (candidates: ImportCandidates) => Promise<void>;
  savePlan: (candidates: ImportCandidates, plan: ImportPlan) => Promise<void>;
  stopSaving: () => void;
  restartFlow: () => void;
}

export function useImportFlow(): ImportFlow {
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const { percent, startTask, cancelTask } = useProgressTask();
  const chosenFile = useRef<ChosenFile | null>(null);

  async function promptUser<Answer>(
    createStep: (onAnswer: (answer: Answer) => void) => ImportStep,
  ): Promise<Answer> {
    const answer = await new Promise<Answer>((resolve) => setStep(createStep(resolve)));
    setStep({ name: 'reading' });
    return answer;
  }

  const questions: ImportQuestions = {
    confirmColumn: (table, column) =>
      promptUser<boolean>((onAnswer) => ({ name: 'columnKind', table, column, onAnswer })),
    askYear: (example) => promptUser<number>((onAnswer) => ({ name: 'year', example, onAnswer })),
    askDateOrder: (example) =>
      promptUser<DateOrder>((onAnswer) => ({ name: 'dateOrder', example, onAnswer })),
    askUnitSystem: (example, isLifted) =>
      promptUser<WeightSystem>((onAnswer) => ({ name: 'unitSystem', example, isLifted, onAnswer })),
  };

  function showReadingError(error: unknown): void {
    if (getErrorCode(error) !== 'cancelled') setStep({ name: 'choose', error });
  }

  async function readChosenFile(): Promise<void> {
    const file = await pickFileToImport();
    if (!file) return;
    chosenFile.current = { file, overridesByFile: new Map() };
    await readFile(chosenFile.current);
  }

  async function readFile({ file, overridesByFile }: ChosenFile): Promise<void> {
    const reportProgress = startTask();
    setStep({ name: 'reading' });
    const candidates = await readImportCandidates(
      file,
      questions,
      scaleProgress(reportProgress, 0, READING_FRACTION),
      overridesByFile,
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
    async changeOptions(previousCandidates, options) {
      const candidates = { ...previousCandidates, options };
      if (candidates.records.length > MAX_INLINE_RECORD_COUNT) return showPreview(candidates);
      await previewImport(candidates, startTask()).then(
        (plan) => setStep({ name: 'preview', candidates, plan }),
        showReadingError,
      );
    },
    editColumns: (table) =>
      setStep({
        name: 'columns',
        table,
        isOptional: step.name === 'preview' && step.plan.tableColumns.length > 1,
        onBack: () => setStep(step),
      }),
    async applyColumns(fileName, overrides) {
      if (!chosenFile.current) return;
      chosenFile.current.overridesByFile.set(fileName, overrides);
      await readFile(chosenFile.current).catch(showReadingError);
    },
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
