import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../stores/account/auth/accountStore';
import { AiConsentRow } from '../../account/ai/AiConsentRow';
import { OwnAvatar } from '../../community/feed/members/OwnAvatar';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { PreferenceControls } from './PreferenceControls';
import { SignOutRows } from './SignOutRows';

const LINK_GROUPS = {
  membership: [
    { name: 'premium', path: '/premium', icon: 'star-outline' },
    { name: 'rewards', path: '/rewards', icon: 'trophy-outline' },
  ],
  plan: [
    { name: 'targets', path: '/settings/targets', icon: 'flag-outline' },
    { name: 'nutrients', path: '/settings/nutrients', icon: 'leaf-outline' },
    { name: 'progress', path: '/progress', icon: 'stats-chart-outline' },
    { name: 'household', path: '/household', icon: 'home-outline' },
    { name: 'reminders', path: '/reminders', icon: 'notifications-outline' },
    { name: 'home', path: '/settings/home', icon: 'options-outline' },
  ],
  data: [
    { name: 'health', path: '/health/connection', icon: 'heart-outline' },
    { name: 'corrections', path: '/settings/corrections', icon: 'bookmark-outline' },
    { name: 'sync', path: '/settings/sync', icon: 'cloud-outline' },
    { name: 'data', path: '/data', icon: 'swap-vertical-outline' },
    { name: 'about', path: '/about', icon: 'information-circle-outline' },
  ],
} as const;

function LinkGroup({ group }: { group: keyof typeof LINK_GROUPS }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Section title={t(`groups.${group}`)}>
      <ListGroup>
        {LINK_GROUPS[group].map(({ name, path, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={group === 'membership' ? 'premium' : 'accent'}
            title={t(`links.${name}.title`)}
            subtitle={t(`links.${name}.subtitle`)}
            onPress={() => router.push(path)}
          />
        ))}
        {group === 'data' && <AiConsentRow />}
      </ListGroup>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const account = useAccount().data;
  return (
    <Screen title={t('title')}>
      <ListGroup>
        <ListRow
          testID="profile-row"
          leading={<OwnAvatar size={52} />}
          title={account?.name || t('profile.title')}
          subtitle={account?.email}
          onPress={() => router.push('/settings/profile')}
        />
      </ListGroup>
      <LinkGroup group="membership" />
      <LinkGroup group="plan" />
      <PreferenceControls />
      <LinkGroup group="data" />
      <Section title={t('groups.account')}>
        <SignOutRows />
      </Section>
      <AppText variant="caption" color="tertiary" align="center">
        {t('common:disclaimer')}
      </AppText>
    </Screen>
  );
}
