import {
  decideReportsEndpoint,
  listReportsEndpoint,
  type Decision,
  type QueueItem,
} from '@tarelka/core/community/moderation/endpoints';
import {
  MAX_NOTE_LENGTH,
  REMOVAL_RETENTION_DAY_COUNT,
  REPORT_REASONS,
} from '@tarelka/core/community/moderation/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callEndpoint } from '../../api/client';
import { useFormatters } from '../../i18n/useFormatters';
import { DialogButton } from '../ui/DialogButton';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { PageHeading } from '../ui/PageHeading';
import { SnapshotView } from './SnapshotView';

interface DecisionButtonProps {
  item: QueueItem;
  decision: Decision;
  /** Selects the wording; the default is `decision`. */
  textKey?: string;
}

function DecisionButton({
  item: { targetType, targetId, mainReason },
  decision,
  textKey = decision,
}: DecisionButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogButton
      label={t(`reports.decisions.${textKey}.label`)}
      className={decision === 'restore' ? undefined : 'error'}
      onSubmit={(readField) =>
        callEndpoint(decideReportsEndpoint, {
          body: {
            targetType,
            targetId,
            decision,
            reason: REPORT_REASONS.find((reason) => reason === readField('reason')),
            note: readField('note'),
            removesGroup: readField('groupOutcome') === 'remove',
          },
        })
      }
    >
      <p className="secondary">
        {t(`reports.decisions.${textKey}.effect`, {
          context: targetType,
          days: REMOVAL_RETENTION_DAY_COUNT,
        })}
      </p>
      {decision === 'suspend' && targetType === 'group' && (
        <label>
          {t('targets.group')}
          <select name="groupOutcome">
            <option value="transfer">{t('reports.groupOutcomes.transfer')}</option>
            <option value="remove">{t('reports.groupOutcomes.remove')}</option>
          </select>
        </label>
      )}
      {decision !== 'restore' && (
        <label>
          {t('reports.reason')}
          <select name="reason" defaultValue={mainReason}>
            {REPORT_REASONS.map((reason) => (
              <option key={reason} value={reason}>
                {t(`reports.reasons.${reason}`)}
              </option>
            ))}
          </select>
        </label>
      )}
      <label>
        {t('reports.note')}
        <input name="note" maxLength={MAX_NOTE_LENGTH} />
      </label>
    </DialogButton>
  );
}

function ReportedContent({
  item: { content, reportedVersions },
}: {
  item: QueueItem;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {reportedVersions.map((snapshot, index) => (
        <SnapshotView key={index} snapshot={snapshot}>
          <strong className="warning">{t('reports.reportedVersion')}</strong>
        </SnapshotView>
      ))}
      {content ? (
        <SnapshotView snapshot={content}>
          {reportedVersions.length > 0 && <strong>{t('reports.currentVersion')}</strong>}
        </SnapshotView>
      ) : (
        <p className="secondary">{t('reports.deleted')}</p>
      )}
    </>
  );
}

function QueueCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatInstant } = useFormatters();
  const { targetType, author, content } = item;
  return (
    <article className="card">
      <div className="row">
        <h2 className="flexible">{`${t(`targets.${targetType}`)} · ${formatName(author)}`}</h2>
        {content?.isHidden && <span className="tag warning">{t('reports.hidden')}</span>}
        <span className="tag secondary">{t('reports.count', { total: item.reportCount })}</span>
      </div>
      <ReportedContent item={item} />
      {item.reports.map(({ reason, note, reporter, createdAt }, index) => (
        <div key={index}>
          <div className="row">
            <strong>{t(`reports.reasons.${reason}`)}</strong>
            <span className="secondary small">{`${formatName(reporter)} · ${formatInstant(createdAt)}`}</span>
          </div>
          {note && <p className="secondary user-text">{note}</p>}
        </div>
      ))}
      <div className="row">
        <DecisionButton
          item={item}
          decision="restore"
          textKey={content?.isHidden ? 'restore' : 'dismiss'}
        />
        {content && (
          <DecisionButton
            item={item}
            decision="remove"
            textKey={targetType === 'user' ? 'clearProfile' : 'remove'}
          />
        )}
        {author && <DecisionButton item={item} decision="suspend" />}
      </div>
    </article>
  );
}

export function ReportsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageHeading title={t('pages.reports')} />
      <PagedList
        cacheKey="reports"
        fetchPage={(query) => callEndpoint(listReportsEndpoint, { query })}
        emptyState={
          <EmptyState title={t('reports.emptyTitle')} message={t('reports.emptyMessage')} />
        }
      >
        {(item) => <QueueCard key={item.targetType + item.targetId} item={item} />}
      </PagedList>
    </>
  );
}
