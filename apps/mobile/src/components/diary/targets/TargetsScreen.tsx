import { zodResolver } from '@hookform/resolvers/zod';
import type { Profile } from '@tarelka/core/account/profile/profile';
import {
  computeTargets,
  OVERRIDE_RANGES,
  TARGET_KEYS,
  type TargetKey,
  type Targets,
} from '@tarelka/core/diary/targets/targets';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { getYear } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createOptionalNumberFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { saveTargetOverrides, useTargets } from '../../../stores/diary/targets/targetStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { QueryScreen } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { EnergyBreakdownList } from './EnergyBreakdownList';

const UNIT_BY_TARGET: Partial<Record<TargetKey, 'kcal' | 'ml'>> = { kcal: 'kcal', waterMl: 'ml' };

const overridesFormSchema = z
  .object(
    buildRecord(TARGET_KEYS, (key) =>
      createOptionalNumberFieldSchema({ ...OVERRIDE_RANGES[key], isInteger: true }),
    ),
  )
  .transform((values): Partial<Targets> =>
    Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)),
  );

function TargetsEditor({
  profile,
  overrides,
}: {
  profile: Profile;
  overrides: Partial<Targets>;
}): ReactElement {
  const { t } = useTranslation(['settings', 'onboarding', 'common']);
  const { formatInputNumber } = useFormatters();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: buildRecord(TARGET_KEYS, (key) => formatInputNumber(overrides[key])),
    resolver: zodResolver(overridesFormSchema),
  });
  const targets = computeTargets(
    profile,
    getYear(useToday()),
    overridesFormSchema.safeParse(useWatch({ control })).data,
  );
  const exitAfter = useEditorExit(formState.isDirty);
  const save = handleSubmit((newOverrides) =>
    exitAfter.run(async () => {
      await saveTargetOverrides(newOverrides);
      showToast({ message: t('targets.saved') });
    }),
  );
  return (
    <Screen
      title={t('links.targets.title')}
      footer={
        <Button label={t('common:actions.save')} isBusy={exitAfter.isPending} onPress={save} />
      }
    >
      <Section
        title={t('onboarding:summary.method')}
        action={
          <Button
            variant="text"
            label={t('targets.changeGoal')}
            onPress={() => router.push('/settings/profile')}
          />
        }
      >
        <EnergyBreakdownList profile={profile} />
      </Section>
      <Section title={t('targets.own')}>
        <AppText variant="small" color="secondary">
          {t('targets.explanation')}
        </AppText>
        {TARGET_KEYS.map((key) => (
          <FormField
            key={key}
            control={control}
            name={key}
            label={t(`onboarding:targets.${key}`)}
            inputMode="numeric"
            placeholder={formatInputNumber(targets[key])}
            suffix={t(`common:units.${UNIT_BY_TARGET[key] ?? 'g'}`)}
          />
        ))}
      </Section>
    </Screen>
  );
}

export function TargetsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const profile = useProfile().data;
  return (
    <QueryScreen title={t('links.targets.title')} query={useTargets(useToday())}>
      {({ overrides }) => profile && <TargetsEditor profile={profile} overrides={overrides} />}
    </QueryScreen>
  );
}
