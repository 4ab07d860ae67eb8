import type { PreferenceKind } from '@tarelka/core/cooking/household/foodTerms';
import type { PlanInputs } from '@tarelka/core/cooking/planning/planContext';
import { getSlotRecipeId } from '@tarelka/core/cooking/planning/slots';
import { getWeekStart, localDateSchema } from '@tarelka/core/platform/common/dates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTermForm, type TermList } from '../../../hooks/cooking/household/useTermForm';
import { returnToPlan } from '../../../hooks/cooking/planning/navigation';
import { useDiscardGuard } from '../../../hooks/platform/common/useDiscardGuard';
import { addTerms, removeTerm } from '../../../stores/cooking/household/householdActions';
import { useHousehold } from '../../../stores/cooking/household/householdStore';
import { useWeekPlan } from '../../../stores/cooking/planning/planStore';
import { generatePlan } from '../../../stores/cooking/planning/weekActions';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { GenerateButton } from '../planning/GenerateButton';
import { CookingSettings } from './CookingSettings';
import { EaterSection } from './EaterSection';
import { MemberSection } from './MemberSection';
import { PreferenceSection } from './PreferenceSection';

function createStoredList(
  kind: PreferenceKind,
  household: Pick<PlanInputs, 'terms'> | undefined,
): TermList {
  return {
    kind,
    terms: household?.terms[kind] ?? [],
    onAdd: (terms) => addTerms(kind, terms),
    onRemove: (term) => removeTerm(kind, term),
  };
}

/** Every change is saved at once. `?week` selects the week that the footer generates. */
export function HouseholdScreen(): ReactElement {
  const { t } = useTranslation('household');
  const today = useToday();
  const { week } = useLocalSearchParams<{ week?: string }>();
  const requestedDate = localDateSchema.safeParse(week).data ?? today;
  const weekStart = getWeekStart(requestedDate > today ? requestedDate : today);
  const household = useHousehold();
  const { data: plan } = useWeekPlan(weekStart);
  const avoidForm = useTermForm(createStoredList('avoid', household.data));
  const likeForm = useTermForm(createStoredList('like', household.data));
  const releaseGuard = useDiscardGuard(avoidForm.hasText || likeForm.hasText);

  /** Text that was typed but not added must reach the avoid list before a plan is made. */
  async function showPlan(shouldGenerate: boolean): Promise<void> {
    if (!(await avoidForm.submitText()) || !(await likeForm.submitText())) return;
    if (shouldGenerate && !(await generatePlan(weekStart))) return;
    releaseGuard();
    returnToPlan({ view: 'week', week: weekStart });
  }

  const footer = plan?.slots.some(getSlotRecipeId) ? (
    <Button label={t('showPlan')} onPress={() => showPlan(false)} />
  ) : (
    <GenerateButton onGenerate={() => showPlan(true)} />
  );
  return (
    <Screen title={t('title')} footer={plan && footer}>
      <QueryView query={household} skeletonHeights={[100, 260, 160]}>
        {({ settings, eaters }) => (
          <>
            <EaterSection settings={settings} eaters={eaters} />
            <PreferenceSection form={avoidForm} />
            <PreferenceSection form={likeForm} />
            <CookingSettings settings={settings} />
            <MemberSection />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
