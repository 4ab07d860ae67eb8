import type { Candidate } from '@tarelka/core/cooking/suggestions/candidates';
import {
  findNextMeal,
  MIN_BUDGET_KCAL,
  type Suggestion,
} from '@tarelka/core/cooking/suggestions/suggestions';
import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useSuggestions,
  type SuggestionList,
} from '../../../hooks/cooking/suggestions/useSuggestions';
import type { DayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useDefaultMeal } from '../../../hooks/diary/entries/useDefaultMeal';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { requestAiCandidates } from '../../../stores/cooking/suggestions/suggestionActions';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AiQuotaCounter } from '../../account/ai/AiQuotaCounter';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { SuggestionRow } from './SuggestionRow';

interface SuggestionGroupProps extends DiarySection {
  suggestions: readonly Suggestion[];
  testID: string;
}

const SuggestionGroup = memo(function SuggestionGroup({
  suggestions,
  testID,
  ...section
}: SuggestionGroupProps): ReactElement {
  return (
    <ListGroup testID={testID}>
      {suggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.id} suggestion={suggestion} section={section} />
      ))}
    </ListGroup>
  );
});

interface SuggestionSectionProps {
  date: LocalDate;
  /** Undefined suggests for the next meal. */
  meal: Meal | undefined;
  day: DayProgress;
}

export function SuggestionSection({ date, meal, day }: SuggestionSectionProps): ReactElement {
  const { t } = useTranslation('review');
  const { formatKcal } = useFormatters();
  // Entries logged here do not advance the next meal, so that several can go into one meal.
  const [initialEntries] = useState(day.entries);
  const nextMeal = findNextMeal(initialEntries, useDefaultMeal());
  const section = { date, meal: meal ?? nextMeal };
  const [aiCandidates, setAiCandidates] = useState<readonly Candidate[]>([]);
  const query = useSuggestions(section, day, aiCandidates);
  const remainingKcal = day.targets.kcal - Math.round(day.totals.kcal);

  const aiSuggestionRequest = useAction(async ({ ruleSuggestions }: SuggestionList) => {
    const candidates = await requestAiCandidates(
      section,
      [...aiCandidates, ...ruleSuggestions].map(({ id }) => id),
    );
    if (candidates?.length === 0) showToast({ message: t('suggestions.noAiResult') });
    else if (candidates) setAiCandidates([...aiCandidates, ...candidates]);
  });

  function renderList(list: SuggestionList): ReactNode {
    if (list.ruleSuggestions.length === 0) return <Notice message={t('suggestions.none')} />;
    return (
      <>
        <AppText variant="small" color="secondary">
          {t(`suggestions.intro.${section.meal}`, { kcal: formatKcal(remainingKcal) })}
        </AppText>
        <SuggestionGroup testID="suggestions" suggestions={list.ruleSuggestions} {...section} />
        {list.aiSuggestions.length > 0 && (
          <Section title={t('suggestions.aiTitle')}>
            <SuggestionGroup
              testID="ai-suggestions"
              suggestions={list.aiSuggestions}
              {...section}
            />
          </Section>
        )}
        <Button
          variant="secondary"
          icon="sparkles-outline"
          label={t('suggestions.askAi')}
          isBusy={aiSuggestionRequest.isPending}
          onPress={() => aiSuggestionRequest.run(list)}
        />
        <AiQuotaCounter />
      </>
    );
  }

  return (
    <Section title={t('suggestions.title')}>
      {remainingKcal < MIN_BUDGET_KCAL ? (
        <Notice message={t('suggestions.targetReached')} />
      ) : (
        <QueryView query={query} skeletonHeights={[320]}>
          {renderList}
        </QueryView>
      )}
    </Section>
  );
}
