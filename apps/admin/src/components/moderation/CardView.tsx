import type { SharedCard } from '@tarelka/core/community/feed/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

function useCardText(card: SharedCard): { title: string; lines: string[] } {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const formatFields = (fields: Record<string, string | number | null | undefined>): string[] =>
    Object.entries(fields).flatMap(([name, value]) =>
      value === null || value === undefined
        ? []
        : t(`cards.fields.${name}`, { value, maximumFractionDigits: 1 }),
    );
  switch (card.kind) {
    case 'recipe': {
      const { title, sourceAuthor, minutes, kcalPerServing } = card;
      return { title, lines: formatFields({ sourceAuthor, minutes, kcalPerServing }) };
    }
    case 'summary':
      return {
        title: t('cards.summary', { days: card.dayCount }),
        lines: formatFields(card.values),
      };
    case 'challenge': {
      const { title, goalType, goalValue, progress } = card;
      const goal = t(`challenges.goals.${goalType}`);
      return {
        title: title[language],
        lines: [t('cards.progress', { goal, progress, goalValue })],
      };
    }
    case 'meal': {
      // Members see the name in their own language, so the moderator gets both.
      const itemLines = card.items.map(({ name, grams, kcal }) =>
        [...new Set(Object.values(name)), ...formatFields({ grams, kcal })].join(' · '),
      );
      return {
        title: [t(`cards.meals.${card.meal}`), ...formatFields(card.totals)].join(' · '),
        lines: [...itemLines, ...formatFields({ omittedCount: card.omittedCount || null })],
      };
    }
  }
}

export function CardView({
  card,
  detailLines,
}: {
  card: SharedCard;
  detailLines: string[];
}): ReactElement {
  const { title, lines } = useCardText(card);
  return (
    <>
      <h3>{title}</h3>
      <ul className="secondary">
        {[...new Set([...lines, ...detailLines])].map((line) => (
          <li key={line}>{line}</li>
        ))}
      </ul>
    </>
  );
}
