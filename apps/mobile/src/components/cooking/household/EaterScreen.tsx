import {
  createTargetAppetite,
  eaterSchema,
  type Eater,
} from '@tarelka/core/cooking/household/eaters';
import {
  subtractTerms,
  type EaterPreferenceKind,
  type FoodTerm,
} from '@tarelka/core/cooking/household/foodTerms';
import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useTermForm, type TermList } from '../../../hooks/cooking/household/useTermForm';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createTextFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useDiscardGuard } from '../../../hooks/platform/common/useDiscardGuard';
import {
  createEaterDraft,
  deleteEater,
  saveEater,
} from '../../../stores/cooking/household/eaterActions';
import { assertTermCount } from '../../../stores/cooking/household/householdActions';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { ListGroup, SwitchRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { AppetiteFields } from './AppetiteFields';
import { MealSchedule } from './MealSchedule';
import { PreferenceSection } from './PreferenceSection';

const formSchema = z.object({ name: createTextFieldSchema(eaterSchema.shape.name) });

interface EaterScreenProps {
  plan: WeekPlan;
  /** Null for a new eater. */
  storedEater: Eater | null;
  /** Set when the user adds themselves. */
  ownName: string | undefined;
}

export function EaterScreen({ plan, storedEater, ownName }: EaterScreenProps): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const [original] = useState(
    () =>
      storedEater ?? { ...createEaterDraft(), name: ownName ?? '', isSelf: ownName !== undefined },
  );
  const [eater, setEater] = useState(original);
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { name: original.name },
  });
  const patchEater = (patch: Partial<Eater>): void =>
    setEater((current) => ({ ...current, ...patch }));

  function createTermList(kind: EaterPreferenceKind): TermList {
    const updateTerms = (update: (terms: FoodTerm[]) => FoodTerm[]): void =>
      setEater((current) => ({
        ...current,
        terms: { ...current.terms, [kind]: update(current.terms[kind]) },
      }));
    return {
      kind,
      terms: eater.terms[kind],
      onAdd(addedTerms) {
        assertTermCount(kind, eater.terms[kind].length + addedTerms.length);
        updateTerms((terms) => [...terms, ...subtractTerms(addedTerms, terms)]);
      },
      onRemove: (term) => updateTerms((terms) => subtractTerms(terms, [term])),
    };
  }

  const avoidForm = useTermForm(createTermList('avoid'));
  const dislikeForm = useTermForm(createTermList('dislike'));
  const releaseGuard = useDiscardGuard(
    formState.isDirty || avoidForm.hasText || dislikeForm.hasText || !isDeepEqual(eater, original),
  );

  /** Text that was typed but not added is saved too. */
  async function saveWithName({ name }: { name: string }): Promise<void> {
    const [avoid, dislike] = await Promise.all([avoidForm.submitText(), dislikeForm.submitText()]);
    if (!avoid || !dislike) return;
    const terms = {
      avoid: [...eater.terms.avoid, ...avoid],
      dislike: [...eater.terms.dislike, ...dislike],
    };
    await saveEater({ ...eater, name, terms }, storedEater && original);
    releaseGuard();
    navigateBack();
  }

  async function removeEater(): Promise<void> {
    await deleteEater(original);
    releaseGuard();
    navigateBack();
  }

  function setIsSelf(isSelf: boolean): void {
    const isFactorShared = eater.appetite.kind === 'target';
    patchEater({ isSelf, ...(isFactorShared && { appetite: { kind: 'size', size: 'usual' } }) });
  }

  const saving = useAction(() => handleSubmit(saveWithName)());
  const isOtherMember = original.userId !== null && !original.isSelf;
  const canBeSelf =
    original.isSelf || (!isOtherMember && !plan.eaters.some(({ isSelf }) => isSelf));
  return (
    <Screen
      title={storedEater?.name ?? t(original.isSelf ? 'eater.addSelf' : 'eater.add')}
      actions={
        storedEater && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('terms.remove', { text: original.name })}
            onPress={removeEater}
          />
        )
      }
      footer={
        <Button label={t('common:actions.save')} isBusy={saving.isPending} onPress={saving.run} />
      }
    >
      <FormField control={control} name="name" label={t('eater.name')} autoCapitalize="words" />
      {canBeSelf && (
        <ListGroup>
          <SwitchRow
            title={t('eater.isSelf')}
            subtitle={t('eater.isSelfHint')}
            isOn={eater.isSelf}
            onChange={setIsSelf}
          />
        </ListGroup>
      )}
      <Section title={t('eater.appetite')}>
        <Card>
          {isOtherMember ? (
            <AppText variant="small" color="secondary">
              {t('eater.hints.member', { name: original.name })}
            </AppText>
          ) : (
            <AppetiteFields
              value={eater.appetite}
              ownAppetite={eater.isSelf ? createTargetAppetite(plan.targets) : null}
              onChange={(appetite) => patchEater({ appetite })}
            />
          )}
        </Card>
      </Section>
      <Section title={t('eater.meals')}>
        <Card>
          <MealSchedule value={eater} onChange={patchEater} />
        </Card>
      </Section>
      <PreferenceSection form={avoidForm} hint={t('eater.avoidHint')} />
      <PreferenceSection form={dislikeForm} />
    </Screen>
  );
}
