import type { Post, PostReaction } from '@tarelka/core/community/feed/post';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../../../constants/theme';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { useIsSuspended } from '../../../../stores/community/feed/overviewStore';
import { toggleReaction } from '../../../../stores/community/feed/postActions';
import { AppText } from '../../../ui/AppText';
import { Icon, type IconName } from '../../../ui/Icon';
import { Column } from '../../../ui/Layout';
import { Touchable, type PressHandler } from '../../../ui/Touchable';

const REACTION_STYLES = {
  like: { icon: 'heart', color: 'sugar' },
  encourage: { icon: 'thumbs-up', color: 'fat' },
  save: { icon: 'bookmark', color: 'accent' },
} as const;

interface ActionButtonProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  count?: number;
  /** Shows `label` while `count` is 0, for an icon that does not explain itself. */
  isLabelShown?: boolean;
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress: PressHandler;
}

function ActionButton({
  label,
  icon,
  color = 'secondary',
  count,
  isLabelShown,
  isChecked,
  isDisabled,
  onPress,
}: ActionButtonProps): ReactElement {
  const { formatNumber } = useFormatters();
  const text = count ? formatNumber(count) : isLabelShown && label;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={count ? `${label}: ${count}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isLabelShown && styles.shrinking]}
    >
      <Icon name={icon} size={22} color={color} />
      {text ? (
        <AppText variant="smallStrong" color={color} numberOfLines={1} isNumeric>
          {text}
        </AppText>
      ) : null}
    </Touchable>
  );
}

export function PostActions({
  post,
  onComment,
}: {
  post: Post;
  onComment: PressHandler;
}): ReactElement {
  const { t } = useTranslation('community');
  const isSuspended = useIsSuspended();

  function getReactionProps(reaction: PostReaction): ActionButtonProps {
    const { icon, color } = REACTION_STYLES[reaction];
    const isChecked = post.ownReactions.includes(reaction);
    return {
      label: t(`reactions.${reaction}`),
      ...(isChecked ? { icon, color } : { icon: `${icon}-outline` }),
      isChecked,
      // A suspended user can still save a post and remove a reaction.
      isDisabled: isSuspended && !isChecked && reaction !== 'save',
      onPress: () => toggleReaction(post, reaction),
    };
  }

  return (
    <View style={styles.row}>
      <ActionButton {...getReactionProps('like')} count={post.likeCount} />
      <ActionButton
        label={t('comments.title')}
        icon="chatbubble-outline"
        count={post.commentCount}
        onPress={onComment}
      />
      <ActionButton {...getReactionProps('encourage')} count={post.encourageCount} isLabelShown />
      <Column isFlexible />
      <ActionButton {...getReactionProps('save')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm, marginVertical: -spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
});
