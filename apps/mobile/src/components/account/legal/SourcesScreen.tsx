import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SOURCE_TOPICS } from './sources';

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation(['sources', 'common']);
  return (
    <Screen title={t('title')}>
      <Notice message={t('common:disclaimer')} />
      {SOURCE_TOPICS.map(({ topic, citations }) => (
        <Section key={topic} title={t(`topics.${topic}.title`)}>
          <AppText color="secondary">{t(`topics.${topic}.method`)}</AppText>
          <ListGroup>
            {citations.map(({ title, publication, url }) => (
              <ListRow
                key={url}
                title={publication}
                subtitle={title}
                onPress={() => Linking.openURL(url)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
