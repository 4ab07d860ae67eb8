import {
  LEGAL_DOCUMENT_NAMES,
  type LegalDocumentName,
} from '@tarelka/core/account/legal/legalDocument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

export function LegalLinks({
  onOpen,
}: {
  onOpen: (name: LegalDocumentName) => void;
}): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Column style={styles.container}>
      <AppText variant="caption" color="tertiary" align="center">
        {t('signInNotice')}
      </AppText>
      <Row justify="center" style={styles.links}>
        {LEGAL_DOCUMENT_NAMES.map((name) => (
          <Touchable key={name} style={styles.link} onPress={() => onOpen(name)}>
            <AppText variant="smallStrong" color="accent">
              {t(`links.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
  links: { flexWrap: 'wrap' },
  link: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});
