import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useImportForm,
  type ImportFormState,
} from '../../../hooks/cooking/recipeImport/useImportForm';
import type { RecipeImport } from '../../../hooks/cooking/recipeImport/useRecipeImport';
import { useAiStatus } from '../../../stores/account/ai/aiStatusStore';
import { AiQuotaCounter } from '../../account/ai/AiQuotaCounter';
import { Button, IconButton } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ImportFailure } from './ImportFailure';
import { ImportGuide } from './ImportGuide';
import { IMPORT_KIND_ICONS, IMPORT_KINDS } from './importKinds';
import { ImportProgressView } from './ImportProgressView';

const TEXT_ROW_COUNT = 9;

function LinkField({ form }: { form: ImportFormState }): ReactElement {
  const { t } = useTranslation('recipeImport');
  return (
    <FormField
      control={form.control}
      name="link"
      label={t('link.label')}
      placeholder={t('link.placeholder')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={() => void form.submitText()}
      trailing={
        <IconButton
          icon="clipboard-outline"
          label={t('paste')}
          onPress={() => form.pasteFromClipboard('link')}
        />
      }
    />
  );
}

function RecipeTextField({ form }: { form: ImportFormState }): ReactElement {
  const { t } = useTranslation('recipeImport');
  const isEmpty = useWatch({ control: form.control, name: 'text' }) === '';
  return (
    <>
      <FormField
        control={form.control}
        name="text"
        label={t('text.label')}
        placeholder={t('text.placeholder')}
        multiline
        numberOfLines={TEXT_ROW_COUNT}
      />
      {isEmpty && (
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('paste')}
          onPress={() => form.pasteFromClipboard('text')}
        />
      )}
    </>
  );
}

function ImportButtons({
  form,
  isDisabled,
}: {
  form: ImportFormState;
  isDisabled: boolean;
}): ReactElement {
  const { t } = useTranslation(['recipeImport', 'media']);
  const { kind } = form;
  if (kind === 'link' || kind === 'text')
    return <Button label={t('submit')} onPress={() => form.submitText()} />;
  if (kind !== 'image') {
    return (
      <Button
        label={t(`${kind}.choose`)}
        isDisabled={isDisabled}
        onPress={() => form.importFile(kind)}
      />
    );
  }
  return (
    <>
      <Button label={t('media:takePhoto')} onPress={() => form.importPhoto('camera')} />
      <Button
        variant="secondary"
        label={t('media:chooseFromGallery')}
        onPress={() => form.importPhoto('gallery')}
      />
    </>
  );
}

export function ImportForm({ recipeImport }: { recipeImport: RecipeImport }): ReactElement {
  const { t } = useTranslation(['recipeImport', 'common']);
  const { state, startImport, resetImport } = recipeImport;
  const form = useImportForm(recipeImport);
  const { kind } = form;
  const isModelMissing = useAiStatus()?.isModelConfigured === false && kind === 'video';

  if (state.status === 'running') {
    return (
      <Screen
        title={t('title')}
        footer={
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={resetImport} />
        }
      >
        <ImportProgressView kind={state.source.kind} progress={state.progress} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      toolbar={
        <SegmentedControl
          label={t('kindLabel')}
          options={IMPORT_KINDS.map((value) => ({
            value,
            label: t(`${value}.tab`),
            icon: IMPORT_KIND_ICONS[value],
          }))}
          value={kind}
          onChange={form.selectKind}
        />
      }
      footer={
        <>
          <AiQuotaCounter />
          <ImportButtons form={form} isDisabled={isModelMissing} />
        </>
      }
    >
      {state.status === 'failed' && (
        <ImportFailure
          error={state.error}
          kind={state.source.kind}
          onRetry={() => startImport(state.source)}
          onPasteText={kind === 'text' ? undefined : () => form.selectKind('text')}
        />
      )}
      {isModelMissing && <Notice tone="warning" message={t('video.modelMissing')} />}
      {kind === 'link' && <LinkField form={form} />}
      {kind === 'text' ? <RecipeTextField form={form} /> : <ImportGuide kind={kind} />}
    </Screen>
  );
}
