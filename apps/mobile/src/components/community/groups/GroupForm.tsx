import {
  GROUP_ICON_IDS,
  groupSettingsSchema,
  type Group,
  type GroupSettings,
} from '@tarelka/core/community/groups/group';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createTextFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useDiscardGuard } from '../../../hooks/platform/common/useDiscardGuard';
import { createDraft } from '../../../stores/community/feed/draftStore';
import { createGroup, updateGroup } from '../../../stores/community/groups/groupStore';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { RadioCards } from '../../ui/RadioCards';
import { Screen } from '../../ui/Screen';
import { useTermsGate } from '../moderation/useTermsGate';
import { StickerGrid } from './Sticker';

const ACCESS_LEVELS = ['public', 'private'] as const;
const NEW_GROUP: GroupSettings = { name: '', description: '', iconId: 'salad', isPublic: true };
const formSchema = groupSettingsSchema.extend({
  name: createTextFieldSchema(groupSettingsSchema.shape.name),
  description: createTextFieldSchema(groupSettingsSchema.shape.description),
});

/** Edits `group`, or creates a new one without it. */
export function GroupForm({ group }: { group?: Group }): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const [{ id, ...defaultValues }] = useState(() => group ?? createDraft(NEW_GROUP));
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues,
  });
  const iconField = useController({ control, name: 'iconId' }).field;
  const accessField = useController({ control, name: 'isPublic' }).field;
  const accessLevels = group?.isPublic === false ? ACCESS_LEVELS.slice(1) : ACCESS_LEVELS;
  const { runAfterTerms, termsSheet } = useTermsGate();
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const save = useAction(async (settings: GroupSettings) => {
    await (group ? updateGroup : createGroup)(id, settings);
    releaseGuard();
    if (group) navigateBack();
    else router.replace(`/community/groups/${id}`);
  });
  return (
    <Screen
      title={t(group ? 'form.editTitle' : 'form.newTitle')}
      footer={
        <Button
          label={t(group ? 'common:actions.save' : 'form.create')}
          isBusy={save.isPending}
          onPress={handleSubmit((settings) => runAfterTerms(() => save.run(settings)))}
        />
      }
    >
      <FormField control={control} name="name" label={t('form.name')} />
      <FormField control={control} name="description" label={t('form.description')} multiline />
      <Section title={t('form.access')}>
        <RadioCards
          label={t('form.access')}
          options={accessLevels.map((value) => ({
            value,
            ...t(`access.${value}`, { returnObjects: true }),
          }))}
          value={accessField.value ? 'public' : 'private'}
          onChange={(value) => accessField.onChange(value === 'public')}
        />
      </Section>
      <Section title={t('form.icon')}>
        <StickerGrid
          label={t('form.icon')}
          ids={GROUP_ICON_IDS}
          columnCount={4}
          size={40}
          selectedId={iconField.value}
          onPress={iconField.onChange}
        />
      </Section>
      {termsSheet}
    </Screen>
  );
}
