import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CAPTURE_TAB_ICONS, useCaptureTabs } from '../../../hooks/diary/capture/useCaptureTabs';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/Layout';

const SHORTCUT_TABS = ['barcode', 'photo', 'voice'] as const;

export function LogShortcuts(): ReactElement {
  const { t } = useTranslation('home');
  const availableTabs = useCaptureTabs();
  return (
    <Row>
      <Button
        icon="search"
        label={t('addFood')}
        isFlexible
        onPress={() => router.push('/add-food')}
      />
      {SHORTCUT_TABS.filter((tab) => availableTabs.includes(tab)).map((tab) => (
        <IconButton
          key={tab}
          variant="secondary"
          icon={CAPTURE_TAB_ICONS[tab]}
          label={t(`shortcuts.${tab}`)}
          onPress={() => router.push({ pathname: '/add-food', params: { tab } })}
        />
      ))}
    </Row>
  );
}
