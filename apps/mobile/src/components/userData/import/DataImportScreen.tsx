import { Stack, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareBack } from '../../../hooks/platform/common/useHardwareBack';
import { useImportFlow } from '../../../hooks/userData/import/useImportFlow';
import { ScreenFrame } from '../../ui/Screen';
import { ChooseFileStep } from './ChooseFileStep';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ColumnKindStep, DateOrderStep, UnitSystemStep, YearStep } from './QuestionSteps';
import { DoneStep, InterruptedStep } from './ResultSteps';

export function DataImportScreen(): ReactElement {
  const { t } = useTranslation('userData');
  const flow = useImportFlow();
  const { step } = flow;
  const canLeaveScreen =
    step.name === 'choose' || step.name === 'done' || step.name === 'interrupted';
  const leaveStep = step.name === 'saving' ? flow.stopSaving : flow.restartFlow;
  const goBack = step.name === 'columns' ? step.onBack : leaveStep;
  const onBack = canLeaveScreen ? undefined : goBack;
  useHardwareBack(useIsFocused() ? onBack : undefined);

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'choose':
        return (
          <ChooseFileStep
            error={step.error}
            onChoose={flow.chooseFile}
            onEditColumns={flow.editColumns}
          />
        );
      case 'columns':
        return (
          <ColumnsStep
            table={step.table}
            isOptional={step.isOptional}
            onApply={(overrides) => flow.applyColumns(step.table.fileName, overrides)}
          />
        );
      case 'reading':
      case 'saving':
        return <ProgressStep task={step.name} percent={flow.percent} onCancel={leaveStep} />;
      case 'columnKind':
        // The key clears the selection between two consecutive questions.
        return <ColumnKindStep key={step.table.fileName + step.column} {...step} />;
      case 'year':
        return <YearStep example={step.example} onAnswer={step.onAnswer} />;
      case 'dateOrder':
        return <DateOrderStep example={step.example} onAnswer={step.onAnswer} />;
      case 'unitSystem':
        return (
          <UnitSystemStep
            example={step.example}
            isLifted={step.isLifted}
            onAnswer={step.onAnswer}
          />
        );
      case 'preview':
        return (
          <PreviewStep
            plan={step.plan}
            onImport={() => flow.savePlan(step.candidates, step.plan)}
            onUpgrade={() => flow.requestPremiumUpgrade(step.candidates)}
            onChangeOptions={(options) => flow.changeOptions(step.candidates, options)}
            onEditColumns={flow.editColumns}
            onRestart={flow.restartFlow}
          />
        );
      case 'interrupted':
        return (
          <InterruptedStep
            error={step.error}
            onContinue={() => flow.showPreview(step.candidates)}
          />
        );
      case 'done':
        return (
          <DoneStep plan={step.plan} pastImport={step.pastImport} onUndone={flow.restartFlow} />
        );
    }
  }

  return (
    <ScreenFrame title={t('import.title')} onBack={onBack}>
      <Stack.Screen options={{ gestureEnabled: step.name !== 'saving' }} />
      {renderStep()}
    </ScreenFrame>
  );
}
