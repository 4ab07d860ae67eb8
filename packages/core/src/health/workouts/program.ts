import type { LocalizedText } from '../../platform/common/language';
import type { Workout, WorkoutLevel } from './workout';

export interface Program {
  id: string;
  title: LocalizedText;
  description: LocalizedText;
  level: WorkoutLevel;
  weekCount: number;
  sessionsPerWeek: number;
  /** The sessions cycle through these. */
  days: Pick<Workout, 'title' | 'restSeconds' | 'exercises'>[];
}

/** Lists every session. A workout's id is the program's id, a hyphen and its 1-based number. */
export function listProgramWorkouts({
  id,
  title,
  level,
  weekCount,
  sessionsPerWeek,
  days,
}: Program): Workout[] {
  return Array.from(
    { length: weekCount * sessionsPerWeek },
    (_, index) => days[index % days.length] ?? [],
  )
    .flat()
    .map((day, index) => ({
      ...day,
      id: `${id}-${index + 1}`,
      title: { en: `${title.en}: ${day.title.en}`, ru: `${title.ru}: ${day.title.ru}` },
      category: 'strength',
      level,
    }));
}

/** Null for a workout outside a program. */
export function parseProgramWorkoutId(
  workoutId: string | null,
): { programId: string; sessionNumber: number } | null {
  const [, programId, sessionNumber] = /^([a-z]+)-(\d+)$/i.exec(workoutId ?? '') ?? [];
  return programId ? { programId, sessionNumber: Number(sessionNumber) } : null;
}
