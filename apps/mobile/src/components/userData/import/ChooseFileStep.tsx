import { SOURCE_NAMES, type SourceApp } from '@tarelka/core/userData/import/importTypes';
import {
  UnassignedColumnsError,
  type TableColumns,
} from '@tarelka/core/userData/import/tables/layouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../i18n/translateError';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { ScreenBody } from '../../ui/Screen';

const SOURCE_GROUPS = [
  {
    name: 'diary',
    sources: ['myfitnesspal', 'cronometer', 'loseit', 'macrofactor', 'fatsecret', 'csv'],
  },
  { name: 'recipes', sources: ['paprika', 'mealie'] },
  { name: 'workouts', sources: ['strong', 'hevy'] },
  { name: 'everything', sources: ['tarelka'] },
] as const satisfies { name: string; sources: SourceApp[] }[];

interface ChooseFileStepProps {
  /** Why the previous file was refused. */
  error: unknown;
  onChoose: () => Promise<void>;
  onEditColumns: (table: TableColumns) => void;
}

export function ChooseFileStep({
  error,
  onChoose,
  onEditColumns,
}: ChooseFileStepProps): ReactElement {
  const { t } = useTranslation('userData');
  const hasUnknownColumns =
    error instanceof UnassignedColumnsError && error.code === 'data_file_unrecognized';
  return (
    <ScreenBody
      footer={
        <>
          {hasUnknownColumns && <Notice tone="warning" message={t('columns.unknown')} />}
          {error !== undefined && !hasUnknownColumns && (
            <Notice tone="error" message={translateError(error)} />
          )}
          {error instanceof UnassignedColumnsError && (
            <Button
              variant="secondary"
              label={t('columns.assign')}
              onPress={() => onEditColumns(error.table)}
            />
          )}
          <Button icon="document-outline" label={t('choose.action')} onPress={onChoose} />
        </>
      }
    >
      <AppText color="secondary">{t('choose.introduction')}</AppText>
      {SOURCE_GROUPS.map(({ name, sources }) => (
        <Section key={name} title={t(`choose.groups.${name}`)}>
          <ListGroup>
            {sources.map((source) => (
              <ListRow
                key={source}
                title={source === 'csv' ? t('choose.anyTable') : SOURCE_NAMES[source]}
                subtitle={t(`choose.sources.${source}`)}
                trailing={null}
                onPress={onChoose}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </ScreenBody>
  );
}
