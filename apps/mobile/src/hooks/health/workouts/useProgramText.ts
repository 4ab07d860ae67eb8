import type { Program } from '@tarelka/core/health/workouts/program';
import { useTranslation } from 'react-i18next';

interface ProgramText {
  /** For example "12 weeks · 3 days a week · Beginner". */
  formatProgramFacts: (program: Program) => string;
  /** The week and number of the session after `completedCount`. */
  formatPosition: (program: Program, completedCount: number) => string;
}

export function useProgramText(): ProgramText {
  const { t } = useTranslation('workouts');
  return {
    formatProgramFacts: ({ weekCount, sessionsPerWeek, level }) =>
      [
        t('programs.weeks', { count: weekCount }),
        t('programs.frequency', { count: sessionsPerWeek }),
        t(`levels.${level}`),
      ].join(' · '),
    formatPosition: ({ weekCount, sessionsPerWeek }, completedCount) =>
      completedCount >= weekCount * sessionsPerWeek
        ? t('programs.completed')
        : t('programs.position', {
            week: Math.floor(completedCount / sessionsPerWeek) + 1,
            session: (completedCount % sessionsPerWeek) + 1,
          }),
  };
}
