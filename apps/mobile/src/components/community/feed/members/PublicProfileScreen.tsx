import { publicNameSchema } from '@tarelka/core/community/feed/memberEndpoints';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createFormResolver } from '../../../../hooks/platform/common/formResolver';
import { createTextFieldSchema } from '../../../../hooks/platform/common/formSchemas';
import { useEditorExit } from '../../../../hooks/platform/common/useEditorExit';
import { useAccount } from '../../../../stores/account/auth/accountStore';
import { updatePublicProfile } from '../../../../stores/community/feed/memberStore';
import { useCommunityOverview } from '../../../../stores/community/feed/overviewStore';
import { PhotoPickerButton } from '../../../platform/media/PhotoPickerButton';
import { Avatar } from '../../../ui/Avatar';
import { Button, IconButton } from '../../../ui/Button';
import { FormField } from '../../../ui/FormField';
import { Column, Row } from '../../../ui/Layout';
import { ListGroup, ListRow } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SuspensionGate } from '../../moderation/SuspensionGate';

const AVATAR_EDGE_PIXELS = 512;
const formSchema = z.object({ name: createTextFieldSchema(publicNameSchema) });

export function PublicProfileScreen(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const form = useForm({
    resolver: createFormResolver(formSchema),
    values: { name: useAccount().data?.name ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const storedMediaId = useCommunityOverview().data?.avatarMediaId;
  // Undefined keeps the stored photo and null removes it.
  const [avatarMediaId, setAvatarMediaId] = useState<string | null>();
  const shownMediaId = avatarMediaId === undefined ? storedMediaId : avatarMediaId;
  const exitAfter = useEditorExit(form.formState.isDirty || avatarMediaId !== undefined);
  const saveProfile = form.handleSubmit(({ name }) =>
    exitAfter.run(() => updatePublicProfile({ name, avatarMediaId })),
  );
  return (
    <Screen
      title={t('profile.title')}
      footer={
        <SuspensionGate>
          <Button
            label={t('common:actions.save')}
            isBusy={exitAfter.isPending}
            onPress={saveProfile}
          />
        </SuspensionGate>
      }
    >
      <Column gap="md" align="center">
        <Avatar name={form.watch('name')} mediaId={shownMediaId} size={96} />
        <Row>
          <PhotoPickerButton
            label={t('profile.choosePhoto')}
            maxEdgePixels={AVATAR_EDGE_PIXELS}
            onPick={setAvatarMediaId}
          />
          {shownMediaId ? (
            <IconButton
              variant="destructive"
              icon="trash-outline"
              label={t('photo.remove')}
              onPress={() => setAvatarMediaId(null)}
            />
          ) : null}
        </Row>
      </Column>
      <FormField
        control={form.control}
        name="name"
        label={t('profile.name')}
        autoComplete="nickname"
      />
      <Notice message={t('terms.privacy')} />
      <ListGroup>
        <ListRow
          icon="ribbon-outline"
          title={t('profile.badge')}
          onPress={() => router.push('/rewards')}
        />
        <ListRow
          icon="ban"
          title={t('block.listTitle')}
          onPress={() => router.push('/community/blocked')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('profile.terms')}
          onPress={() => router.push('/legal/terms')}
        />
      </ListGroup>
    </Screen>
  );
}
