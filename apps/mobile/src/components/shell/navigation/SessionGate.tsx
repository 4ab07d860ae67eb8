import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileLanguage } from '../../../hooks/account/profile/useProfileLanguage';
import { useDayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useDayStartSetting } from '../../../hooks/diary/entries/useDayStartSetting';
import { useTargetMigration } from '../../../hooks/diary/targets/useTargetMigration';
import { useForegroundEffect } from '../../../hooks/platform/common/useForegroundEffect';
import { startAccountSync } from '../../../stores/account/auth/accountStore';
import { useProfileStatus } from '../../../stores/account/profile/profileStore';
import { createMealReminders } from '../../../stores/health/reminders/reminderStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { restoreSession, signOut } from '../../../stores/platform/sessions/sessionActions';
import { useSessionStore, type Session } from '../../../stores/platform/sessions/sessionStore';
import { startSync, syncNow, useSyncStore } from '../../../stores/platform/sync/syncStore';
import { SignInScreen } from '../../account/auth/SignInScreen';
import { OnboardingScreen } from '../../diary/onboarding/OnboardingScreen';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { BackgroundTasks } from './BackgroundTasks';

/** Shown on a new device until the server says whether the account has a profile. */
function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const error = useSyncStore((state) => state.error);
  if (!error)
    return (
      <Screen>
        <Skeleton heights={[56, 320, 96, 78]} />
      </Screen>
    );
  return (
    <Screen footer={<Button variant="text" label={t('changeEmail')} onPress={signOut} />}>
      <ErrorState error={error} onRetry={syncNow} />
    </Screen>
  );
}

function ProfileGate({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  // Reads Home's ring ahead of every other query, so that its first render has it.
  useDayProgress(useToday());
  const { data: profileStatus, error, refetch } = useProfileStatus();
  useEffect(() => startSync(session), [session]);
  useEffect(() => startAccountSync(session), [session]);
  useForegroundEffect(() => session.jobs.scheduleAllJobs());
  const isDayStartReady = useDayStartSetting();
  useProfileLanguage();
  useTargetMigration();

  if (error)
    return (
      <Screen>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  if (profileStatus === undefined || !isDayStartReady) return null;
  if (profileStatus === 'unknown') return <FirstSyncScreen />;
  if (profileStatus === 'missing')
    return <OnboardingScreen onRemindersAccepted={createMealReminders} />;
  return (
    <>
      {children}
      <BackgroundTasks />
    </>
  );
}

/**
 * Renders `children` for a signed-in account with a profile. Sign-in and onboarding replace the
 * navigator instead of redirecting, so the route of an incoming link opens afterwards.
 */
export function SessionGate({ children }: { children: ReactNode }): ReactElement {
  const { status, session, startupError } = useSessionStore();
  if (status === 'failed')
    return (
      <Screen>
        <ErrorState error={startupError} onRetry={restoreSession} />
      </Screen>
    );
  if (!session) return <SignInScreen isSessionExpired={status === 'expired'} />;
  return (
    <ProfileGate key={session.token} session={session}>
      {children}
    </ProfileGate>
  );
}
