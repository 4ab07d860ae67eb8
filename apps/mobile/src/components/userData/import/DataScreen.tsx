import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePastImports } from '../../../stores/userData/import/importStore';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { ExportRow } from '../export/ExportRow';
import { PastImportRow } from './PastImportRow';

export function DataScreen(): ReactElement {
  const { t } = useTranslation('userData');
  const pastImports = usePastImports().data ?? [];
  return (
    <Screen title={t('title')}>
      <Section title={t('import.title')}>
        <ListGroup>
          <ListRow
            icon="download-outline"
            title={t('import.row')}
            subtitle={t('import.rowSubtitle')}
            onPress={() => router.push('/data/import')}
          />
        </ListGroup>
      </Section>
      <Section title={t('export.title')}>
        <ListGroup>
          <ExportRow format="zip" />
          <ExportRow format="csv" />
        </ListGroup>
      </Section>
      {pastImports.length > 0 && (
        <Section title={t('undo.history')}>
          <ListGroup>
            {pastImports.map((pastImport) => (
              <PastImportRow key={pastImport.id} pastImport={pastImport} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('deletion.section')}>
        <ListGroup>
          <ListRow
            icon="trash-outline"
            title={t('deletion.action')}
            isDestructive
            onPress={() => router.push('/data/delete-account')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
