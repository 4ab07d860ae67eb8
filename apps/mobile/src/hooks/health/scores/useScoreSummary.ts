import { compareWithBaseline, type DailyScores } from '@tarelka/core/health/scores/scores';
import { useTranslation } from 'react-i18next';

export type RingScoreName = Exclude<keyof DailyScores, 'dataDayCount'>;

/** Words how the score `name` compares with the user's baseline; `caption` is the shorter form. */
export function useScoreSummary(
  scores: DailyScores,
  name: RingScoreName,
): { summary: string; caption: string } {
  const { t } = useTranslation('health');
  const result = scores[name];
  if (!result) return { summary: t('notEnoughData'), caption: t('notEnoughData') };
  if (name === 'load' && scores.load?.todayLoad === 0)
    return { summary: t('load.none'), caption: t('load.none') };
  const comparison =
    name === 'sleep' ? (scores.sleep?.comparison ?? 'usual') : compareWithBaseline(name, result);
  const caption = t(`comparisons.${comparison}`);
  if (name === 'recovery') return { summary: caption, caption };
  if (name !== 'sleep') return { summary: t(`${name}.${comparison}`), caption };
  return { summary: comparison === 'unknown' ? caption : t(`sleep.${comparison}`), caption };
}
