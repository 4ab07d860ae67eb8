import type { Contest } from '@tarelka/core/community/contests/contest';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { reloadContests } from '../../../stores/community/contests/contestStore';

const POLL_INTERVAL_MS = 15_000;

/** Reloads the entries, votes and phase of an undecided contest while its screen has focus. */
export function useContestRefresh({ phase }: Contest): void {
  useFocusEffect(
    useCallback(() => {
      if (phase === 'decided') return undefined;
      void reloadContests();
      const timer = setInterval(() => void reloadContests(), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [phase]),
  );
}
