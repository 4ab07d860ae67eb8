import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';

export function SourcesLink(): ReactElement {
  const { t } = useTranslation('sources');
  return <Button variant="text" label={t('link')} onPress={() => router.push('/sources')} />;
}
