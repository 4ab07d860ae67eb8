import type { Member } from '@tarelka/core/community/feed/member';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { useTranslation } from 'react-i18next';
import { useCalendarDate } from '../../../stores/platform/common/clockStore';
import { useFormatters } from '../../platform/common/useFormatters';

interface CommunityFormatters {
  formatName: (member: Member | null) => string;
  /** For example "Today, 2:05 PM · edited". */
  formatTimestamp: (content: { createdAt: string; isEdited?: boolean }) => string;
}

export function useCommunityFormatters(): CommunityFormatters {
  const { t } = useTranslation('community');
  const { formatDay, formatTime } = useFormatters();
  const today = useCalendarDate();
  return {
    formatName: (member) => (member ? member.name || t('member.unnamed') : t('member.deleted')),
    formatTimestamp({ createdAt, isEdited }) {
      const time = `${formatDay(getLocalDate(Date.parse(createdAt)), today)}, ${formatTime(createdAt)}`;
      return isEdited ? t('edited', { time }) : time;
    },
  };
}
