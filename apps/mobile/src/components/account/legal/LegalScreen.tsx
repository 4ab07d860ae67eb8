import type { LegalDocument, LegalDocumentName } from '@tarelka/core/account/legal/legalDocument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useHardwareBack } from '../../../hooks/platform/common/useHardwareBack';
import { useLegalDocuments } from '../../../stores/account/legal/legalDocumentStore';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { OperatorContact } from './OperatorContact';

interface LegalScreenProps {
  name: LegalDocumentName;
  /** Given before sign-in, when there is no navigator. */
  onBack?: () => void;
}

function LegalText({ introduction, sections }: LegalDocument): ReactElement {
  return (
    <>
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
    </>
  );
}

export function LegalScreen({ name, onBack }: LegalScreenProps): ReactElement {
  const { t } = useTranslation('legal');
  const { language } = useFormatters();
  useHardwareBack(onBack);
  return (
    <Screen title={t(`titles.${name}`)} onBack={onBack}>
      <QueryView query={useLegalDocuments()}>
        {(documents) => <LegalText {...documents[name][language]} />}
      </QueryView>
      <OperatorContact />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.md } });
