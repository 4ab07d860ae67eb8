import { FREE_LIMITS } from '@tarelka/core/account/premium/limits';
import { SOURCE_NAMES } from '@tarelka/core/userData/import/importTypes';
import { RECIPE_WARNINGS } from '@tarelka/core/userData/import/records/importRecord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { ScreenBody } from '../../ui/Screen';
import { MAX_TABLE_COUNT, PlanSettings, type PlanSettingsProps } from './PlanSettings';
import { RecordCounts } from './RecordCounts';
import { RecordSamples } from './RecordSamples';
import { SkippedItems } from './SkippedItems';
import { UncertainColumnsNotice } from './UncertainColumnsNotice';

const MAX_NAMED_RECIPE_COUNT = 3;

interface PreviewStepProps extends PlanSettingsProps {
  onImport: () => Promise<void>;
  onUpgrade: () => Promise<void>;
  onRestart: () => void;
}

function PlanNotices({
  plan,
  onUpgrade,
}: Pick<PreviewStepProps, 'plan' | 'onUpgrade'>): ReactElement {
  const { t } = useTranslation('userData');
  const overLimitCount = plan.skippedItems.filter(({ reason }) => reason === 'recipeLimit').length;
  const sharedDayCount = plan.days.filter(({ hasOtherEntries }) => hasOtherEntries).length;
  return (
    <>
      {overLimitCount > 0 && (
        <Notice
          tone="warning"
          message={t('preview.recipeLimit', {
            count: overLimitCount,
            limit: FREE_LIMITS.savedRecipes,
          })}
        >
          <Button variant="premium" label={t('preview.upgrade')} onPress={onUpgrade} />
        </Notice>
      )}
      {sharedDayCount > 0 && (
        <Notice message={t('preview.sharedDays', { count: sharedDayCount })} />
      )}
      {RECIPE_WARNINGS.map((warning) => {
        const titles = plan.records
          .filter(({ warnings }) => warnings?.includes(warning))
          .map(({ origin }) => origin.text);
        if (titles.length === 0) return null;
        const names = titles.slice(0, MAX_NAMED_RECIPE_COUNT).join(', ');
        const otherCount = titles.length - MAX_NAMED_RECIPE_COUNT;
        const recipes = otherCount > 0 ? t('preview.namesAndOthers', { names, otherCount }) : names;
        return <Notice key={warning} message={t(`preview.warnings.${warning}`, { recipes })} />;
      })}
    </>
  );
}

export function PreviewStep({
  plan,
  onImport,
  onUpgrade,
  onRestart,
  ...settingsProps
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation('userData');
  const isEmpty = plan.records.length === 0;
  return (
    <ScreenBody
      footer={
        isEmpty ? (
          <Button variant="secondary" label={t('preview.chooseAnother')} onPress={onRestart} />
        ) : (
          <Button label={t('preview.action')} onPress={onImport} />
        )
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {isEmpty
            ? t('preview.emptyTitle')
            : t('preview.title', { source: SOURCE_NAMES[plan.source] })}
        </AppText>
        <AppText color="secondary">
          {t(isEmpty ? 'preview.emptyMessage' : 'preview.message')}
        </AppText>
      </Column>
      {plan.tableColumns
        .filter(({ isUncertain }) => isUncertain)
        .slice(0, MAX_TABLE_COUNT)
        .map((table, index) => (
          <UncertainColumnsNotice
            key={index}
            table={table}
            isFileNameShown={plan.tableColumns.length > 1}
            onCheck={() => settingsProps.onEditColumns(table)}
          />
        ))}
      <RecordCounts plan={plan} />
      <PlanSettings plan={plan} {...settingsProps} />
      <PlanNotices plan={plan} onUpgrade={onUpgrade} />
      <SkippedItems items={plan.skippedItems} />
      <RecordSamples plan={plan} />
    </ScreenBody>
  );
}
