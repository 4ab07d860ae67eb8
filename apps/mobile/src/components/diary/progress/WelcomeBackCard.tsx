import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  updateDiarySettings,
  useDiarySettings,
} from '../../../stores/diary/entries/diarySettingsStore';
import { useMissedDayCount } from '../../../stores/diary/progress/weekStore';
import { usePullProgress } from '../../../stores/platform/sync/syncStore';
import { IconButton } from '../../ui/Button';
import { ListGroup, ListRow } from '../../ui/List';

const MIN_MISSED_DAY_COUNT = 3;

/** Stays for the whole first day after a gap, so that logging does not move the controls under it. */
export function WelcomeBackCard({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('progress');
  const missedDayCount = useMissedDayCount(date).data ?? 0;
  const isDismissed = useDiarySettings().data?.dismissedWelcomeDate === date;
  const isHistoryComplete = usePullProgress().data?.isHistoryComplete;
  if (missedDayCount < MIN_MISSED_DAY_COUNT || isDismissed || !isHistoryComplete) return null;
  return (
    <ListGroup testID="welcome-back">
      <ListRow
        icon="sunny-outline"
        iconColor="fat"
        title={t('welcome.title')}
        subtitle={t('welcome.message')}
        trailing={
          <IconButton
            icon="close"
            color="secondary"
            label={t('welcome.dismiss')}
            onPress={() => updateDiarySettings({ dismissedWelcomeDate: date })}
          />
        }
      />
    </ListGroup>
  );
}
