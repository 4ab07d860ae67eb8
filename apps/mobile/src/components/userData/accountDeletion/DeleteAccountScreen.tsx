import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useAccount } from '../../../stores/account/auth/accountStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { deleteAccount } from '../../../stores/userData/accountDeletion/deletionActions';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow, SwitchRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ExportRow } from '../export/ExportRow';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('userData');
  const account = useAccount().data;
  const [shouldDeletePosts, setShouldDeletePosts] = useState(false);
  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.question'),
      message: t('deletion.warning', { email: account?.email ?? '' }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount(shouldDeletePosts);
  });

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="destructive"
          label={t('deletion.action')}
          isBusy={deletion.isPending}
          onPress={deletion.run}
        />
      }
    >
      {account?.premiumUntil ? (
        <Notice tone="warning" message={t('deletion.subscription')} />
      ) : null}
      <ListGroup>
        <ListRow
          icon="trash-outline"
          iconColor="error"
          title={t('deletion.removed.title')}
          subtitle={t('deletion.removed.subtitle')}
        />
        <ListRow
          icon="people-outline"
          title={t('deletion.kept.title')}
          subtitle={t('deletion.kept.subtitle')}
        />
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title={t('deletion.posts.title')}
          subtitle={t(shouldDeletePosts ? 'deletion.posts.deleted' : 'deletion.posts.kept')}
          isOn={shouldDeletePosts}
          onChange={setShouldDeletePosts}
        />
      </ListGroup>
      <Section title={t('deletion.keepCopy')}>
        <ListGroup>
          <ExportRow format="zip" />
        </ListGroup>
      </Section>
    </Screen>
  );
}
