import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../ui/Button';
import { Row } from '../ui/Layout';

const SHORTCUTS = [
  { tab: 'barcode', icon: 'barcode-outline' },
  { tab: 'photo', icon: 'camera-outline' },
  { tab: 'voice', icon: 'mic-outline' },
] as const;

export function LogShortcuts(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Row>
      <Button
        icon="search"
        label={t('addFood')}
        isFlexible
        onPress={() => router.push('/add-food')}
      />
      {SHORTCUTS.map(({ tab, icon }) => (
        <IconButton
          key={tab}
          variant="secondary"
          icon={icon}
          label={t(`shortcuts.${tab}`)}
          onPress={() => router.push({ pathname: '/add-food', params: { tab } })}
        />
      ))}
    </Row>
  );
}
