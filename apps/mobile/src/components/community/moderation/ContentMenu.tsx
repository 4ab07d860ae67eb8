import type { Member } from '@tarelka/core/community/feed/member';
import type { ReportTarget } from '@tarelka/core/community/moderation/report';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunityFormatters } from '../../../hooks/community/feed/useCommunityFormatters';
import { setBlocked, useOwnUserId } from '../../../stores/community/feed/memberStore';
import { useIsSuspended } from '../../../stores/community/feed/overviewStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { IconButton } from '../../ui/Button';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { ReportSheet } from './ReportSheet';

interface ContentMenuItem extends MenuItem {
  /** Set for an action that the server refuses to a suspended user. */
  isHiddenWhenSuspended?: boolean;
}

interface ContentMenuProps extends ReportTarget {
  author: Member | null;
  /** Listed above Report and Block, which appear for the content of others. */
  items?: readonly (ContentMenuItem | false)[];
  /** Pass false for the user's own content that has no `author`. */
  isReportable?: boolean;
  /** Shown above the items. */
  children?: ReactNode;
}

export function ContentMenu({
  targetType,
  targetId,
  author,
  items = [],
  isReportable = true,
  children,
  onClose,
}: ContentMenuProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('community');
  const { formatName } = useCommunityFormatters();
  const [isReporting, setIsReporting] = useState(false);
  const isSuspended = useIsSuspended();
  const isOwn = useOwnUserId() === author?.id;
  if (isReporting) return <ReportSheet target={{ targetType, targetId }} onClose={onClose} />;

  async function blockMember(member: Member): Promise<void> {
    await setBlocked(member.id, true);
    showToast({
      message: t('block.done', { name: formatName(member) }),
      onUndo: () => setBlocked(member.id, false),
    });
  }

  const safetyItems: (ContentMenuItem | null)[] = [
    {
      title: t(`report.titles.${targetType}`),
      icon: 'flag-outline',
      isHiddenWhenSuspended: true,
      keepsMenuOpen: true,
      onPress: () => setIsReporting(true),
    },
    author && {
      title: t('block.action', { name: formatName(author) }),
      subtitle: t('block.hint'),
      icon: 'ban',
      isDestructive: true,
      onPress: () => blockMember(author),
    },
  ];
  return (
    <MenuSheet
      title={t(`menus.${targetType}`)}
      items={[...items, ...(isReportable && !isOwn ? safetyItems : [])]
        .flatMap((item) => item || [])
        .filter((item) => !isSuspended || !item.isHiddenWhenSuspended)}
      onClose={onClose}
    >
      {children}
    </MenuSheet>
  );
}

export function ContentMenuButton(props: ContentMenuProps): ReactElement | null {
  const { t } = useTranslation('community');
  const [isOpen, setIsOpen] = useState(false);
  const isSuspended = useIsSuspended();
  // Report would be the only item.
  if (isSuspended && !props.author && !props.items?.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="secondary"
        label={t(`menus.${props.targetType}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ContentMenu {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
