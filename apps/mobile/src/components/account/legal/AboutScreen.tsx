import { buildLegalPath, LEGAL_DOCUMENT_NAMES } from '@tarelka/core/account/legal/legalDocument';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { CREDIT_GROUPS } from './credits';
import { OperatorContact } from './OperatorContact';

const DOCUMENT_ICONS = {
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
} as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['legal', 'common', 'sources']);
  return (
    <Screen title={t('about')}>
      <Column gap="sm" align="center" style={styles.identity}>
        <Logo size={72} />
        <Column align="center">
          <AppText role="heading" variant="heading">
            {t('common:appName')}
          </AppText>
          <AppText variant="small" color="tertiary">
            {t('version', { version: Constants.expoConfig?.version })}
          </AppText>
        </Column>
        <AppText variant="small" color="secondary" align="center">
          {t('common:disclaimer')}
        </AppText>
      </Column>
      <ListGroup>
        {LEGAL_DOCUMENT_NAMES.map((name) => (
          <ListRow
            key={name}
            icon={DOCUMENT_ICONS[name]}
            title={t(`titles.${name}`)}
            onPress={() => router.push(buildLegalPath(name))}
          />
        ))}
        <ListRow
          icon="library-outline"
          title={t('sources:link')}
          onPress={() => router.push('/sources')}
        />
      </ListGroup>
      <OperatorContact />
      {CREDIT_GROUPS.map(({ group, credits }) => (
        <Section key={group} title={t(`creditGroups.${group}`)}>
          <ListGroup>
            {credits.map(({ key, name, url }) => (
              <ListRow
                key={key}
                title={name}
                subtitle={t(`credits.${key}`)}
                onPress={url ? () => Linking.openURL(url) : undefined}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { paddingVertical: spacing.md } });
