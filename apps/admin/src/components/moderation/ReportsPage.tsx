import {
  decideReportsEndpoint,
  listReportsEndpoint,
  type Decision,
  type QueueItem,
} from '@tarelka/core/community/moderation/endpoints';
import { MAX_NOTE_LENGTH } from '@tarelka/core/community/moderation/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callEndpoint } from '../../api/client';
import { useFormatters } from '../../i18n/useFormatters';
import { DialogButton } from '../ui/DialogButton';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { PageHeading } from '../ui/PageHeading';
import { Photos } from '../ui/Photos';

interface DecisionButtonProps {
  item: QueueItem;
  decision: Decision;
  /** Selects the wording; the default is `decision`. */
  textKey?: string;
}

function DecisionButton({
  item: { targetType, targetId },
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
          body: { targetType, targetId, decision, note: readField('note') },
        })
      }
    >
      <p className="secondary">{t(`reports.decisions.${textKey}.effect`)}</p>
      <label>
        {t('reports.note')}
        <input name="note" maxLength={MAX_NOTE_LENGTH} />
      </label>
    </DialogButton>
  );
}

function ReportedContent({ item: { content, reportedText } }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="card">
      {content?.text && <p className="user-text">{content.text}</p>}
      {content && <Photos mediaIds={content.mediaIds} />}
      {content && content.detailLines.length > 0 && (
        <ul className="secondary">
          {[...new Set(content.detailLines)].map((line) => (
            <li key={line}>{line}</li>
          ))}
        </ul>
      )}
      {!content && <p className="secondary">{t('reports.deleted')}</p>}
      {reportedText && reportedText !== content?.text && (
        <p className="user-text">
          <strong className="warning">{t('reports.originalText')}</strong> {reportedText}
        </p>
      )}
    </div>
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
