import type { Member } from '@tarelka/core/community/feed/member';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  spacing,
  type ColorName,
  type TextVariant,
} from '../../../../constants/theme';
import { useCommunityFormatters } from '../../../../hooks/community/feed/useCommunityFormatters';
import { AppText } from '../../../ui/AppText';
import { Avatar } from '../../../ui/Avatar';
import { Column, Row } from '../../../ui/Layout';
import { Touchable } from '../../../ui/Touchable';
import { BadgeIcon } from '../../rewards/BadgeIcon';

interface MemberProps {
  /** Null for a deleted account. */
  member: Member | null;
}

export function MemberAvatar({ member, size }: MemberProps & { size?: number }): ReactElement {
  return <Avatar name={member?.name} mediaId={member?.avatarMediaId} size={size} />;
}

export function MemberName({
  member,
  variant = 'subtitle',
  color,
}: MemberProps & { variant?: TextVariant; color?: ColorName }): ReactElement {
  const { formatName } = useCommunityFormatters();
  return (
    <Row gap="xs" style={styles.name}>
      <AppText variant={variant} color={member ? color : 'secondary'} numberOfLines={1}>
        {formatName(member)}
      </AppText>
      {member?.badgeId && <BadgeIcon badgeId={member.badgeId} />}
    </Row>
  );
}

/** The avatar, name and badge; it opens the member's page and takes the free width of a row. */
export function MemberLink({ member, caption }: MemberProps & { caption?: string }): ReactElement {
  const content = (
    <>
      <MemberAvatar member={member} />
      <Column isFlexible>
        <MemberName member={member} />
        {caption ? (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        ) : null}
      </Column>
    </>
  );
  if (!member) return <View style={styles.link}>{content}</View>;
  return (
    <Touchable
      onPress={() => router.navigate(`/community/members/${member.id}`)}
      style={styles.link}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
});
