import type { Group } from '@tarelka/core/community/groups/group';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';
import { GroupIcon } from './Sticker';

export function GroupHeading({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const facts = [
    t(`access.${group.isPublic ? 'public' : 'private'}.label`),
    t('memberCount', { count: group.memberCount }),
  ];
  return (
    <Column gap="sm">
      <Row justify="center">
        <GroupIcon id={group.iconId} size={80} />
      </Row>
      <AppText role="heading" variant="heading" align="center">
        {group.name}
      </AppText>
      <AppText variant="small" color="secondary" align="center">
        {facts.join(' · ')}
      </AppText>
      {group.description ? <AppText align="center">{group.description}</AppText> : null}
    </Column>
  );
}
