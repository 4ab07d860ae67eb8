import { LEGAL_DOCUMENTS } from '@tarelka/core/legal/documents';
import type { LegalDocumentName } from '@tarelka/core/legal/legalDocument';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { OperatorContact } from './OperatorContact';

interface LegalScreenProps {
  name: LegalDocumentName;
  /** Given before sign-in, when there is no navigator. */
  onBack?: () => void;
}

export function LegalScreen({ name, onBack }: LegalScreenProps): ReactElement {
  const { title, introduction, sections } = LEGAL_DOCUMENTS[name][useFormatters().language];
  useHardwareBack(onBack);
  return (
    <Screen title={title} onBack={onBack}>
      <AppText variant="bodyLarge">{introduction}</AppText>
      {sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="sm" style={styles.section}>
          <AppText role="heading" variant="title">
            {heading}
          </AppText>
          {paragraphs.map((text) => (
            <AppText key={text} color="secondary" selectable>
              {text}
            </AppText>
          ))}
        </Column>
      ))}
      <OperatorContact />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.md } });
