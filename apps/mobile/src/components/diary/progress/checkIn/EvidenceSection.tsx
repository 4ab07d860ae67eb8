import {
  EVIDENCE_KEYS,
  isEvidenceSufficient,
  MIN_EVIDENCE,
  type Evidence,
} from '@tarelka/core/diary/progress/expenditure';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/Card';
import { ListGroup } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { MeterRow } from '../MeterRow';

/** Explains why there is no expenditure estimate. */
export function EvidenceSection({ evidence }: { evidence: Evidence }): ReactElement {
  const { t } = useTranslation('progress');
  if (isEvidenceSufficient(evidence))
    return <Notice tone="warning" message={t('checkIn.implausible')} />;
  return (
    <Section title={t('checkIn.evidence.title')}>
      <AppText color="secondary">{t('checkIn.evidence.intro')}</AppText>
      <ListGroup testID="evidence">
        {EVIDENCE_KEYS.map((key) => (
          <MeterRow
            key={key}
            title={t(`checkIn.evidence.${key}.title`)}
            caption={t(`checkIn.evidence.${key}.caption`)}
            valueText={t('countOfTotal', {
              value: Math.min(evidence[key], MIN_EVIDENCE[key]),
              total: MIN_EVIDENCE[key],
            })}
            value={evidence[key]}
            max={MIN_EVIDENCE[key]}
            color={evidence[key] >= MIN_EVIDENCE[key] ? 'success' : 'accent'}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
