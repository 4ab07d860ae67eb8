import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useOperator } from '../../../stores/account/legal/operatorStore';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';

export function OperatorContact(): ReactElement | null {
  const { t } = useTranslation(['legal', 'common']);
  const { data: operator, error, refetch } = useOperator();
  const { name, contactEmail } = operator ?? {};
  const hasFailed = !operator && error !== null;
  if (!name && !contactEmail && !hasFailed) return null;
  return (
    <Section title={t('contact.title')}>
      <ListGroup>
        {hasFailed && (
          <ListRow
            icon="cloud-offline-outline"
            title={t('contact.unavailable')}
            subtitle={t('common:actions.retry')}
            trailing={null}
            onPress={refetch}
          />
        )}
        {name ? (
          <ListRow icon="business-outline" title={name} subtitle={t('contact.operator')} />
        ) : null}
        {contactEmail ? (
          <ListRow
            icon="mail-outline"
            title={t('contact.write')}
            subtitle={contactEmail}
            onPress={() => Linking.openURL(`mailto:${contactEmail}`)}
          />
        ) : null}
      </ListGroup>
    </Section>
  );
}
