import type { ShoppingSource } from '@tarelka/core/cooking/shopping/shoppingRecords';
import { getWeekStart } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { deleteRecordsWithUndo } from '../../../stores/platform/sync/recordActions';
import { IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';

/** The weeks and recipes that were sent to the list; removing one takes its amounts off. */
export function SourceSection({
  sources,
}: {
  sources: readonly ShoppingSource[];
}): ReactElement | null {
  const { t } = useTranslation(['shopping', 'planning']);
  const { language } = useFormatters();
  const { formatServings, formatWeekRange } = usePlanFormatters();
  const rows = sources.flatMap(
    ({ id, content }): { id: string; title: string; subtitle: string }[] => {
      if (content.kind === 'manual') return [];
      if (content.kind === 'recipe')
        return [
          {
            id,
            title: content.recipe.name[language],
            subtitle: formatServings(content.recipe.servings),
          },
        ];
      const range = formatWeekRange(getWeekStart(content.startDate), content.startDate);
      return [
        {
          id,
          title: t('sources.week', { range }),
          subtitle: t('sources.recipeCount', { count: content.recipes.length }),
        },
      ];
    },
  );
  if (rows.length === 0) return null;
  return (
    <Section title={t('sources.title')}>
      <ListGroup testID="shopping-sources">
        {rows.map(({ id, title, subtitle }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={subtitle}
            trailing={
              <IconButton
                icon="trash-outline"
                color="secondary"
                label={t('sources.remove', { name: title })}
                onPress={() =>
                  deleteRecordsWithUndo('shoppingSources', [id], t('removed', { name: title }))
                }
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
