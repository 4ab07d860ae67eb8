import type { DoubtfulAmount } from '@tarelka/core/cooking/recipeImport/endpoints';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';

const CROP_HEIGHT = 32;

/** Shows each line that may be misread under its crop from the picture. */
export function DoubtfulAmounts({
  amounts = [],
}: {
  amounts?: readonly DoubtfulAmount[];
}): ReactElement | null {
  const { t } = useTranslation('recipeImport');
  if (amounts.length === 0) return null;
  return (
    <Notice tone="warning" message={t('draft.doubtfulAmounts')}>
      {amounts.map(({ line, cropUri, aspectRatio }, index) => (
        <Column key={index} gap="xs">
          <Image
            source={{ uri: cropUri }}
            accessibilityLabel={t('draft.crop')}
            style={{ width: '100%', maxWidth: CROP_HEIGHT * aspectRatio, aspectRatio }}
          />
          <AppText variant="smallStrong">{t('draft.readAs', { line })}</AppText>
        </Column>
      ))}
    </Notice>
  );
}
