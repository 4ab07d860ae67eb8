import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  type Announcement,
} from '@tarelka/core/community/challenges/challenge';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { LANGUAGES } from '@tarelka/core/platform/common/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldReader } from '../ui/DialogButton';

export function readAnnouncement(readField: FieldReader): Announcement {
  return buildRecord(['title', 'description'], (field) =>
    buildRecord(LANGUAGES, (language) => readField(`${field}.${language}`)),
  );
}

/** The title and description of a challenge or a contest, in both languages. */
export function AnnouncementFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="columns">
      {LANGUAGES.map((language) => (
        <div key={language} className="stack">
          <label>
            {t(`fields.title.${language}`)}
            <input
              required
              name={`title.${language}`}
              lang={language}
              maxLength={MAX_TITLE_LENGTH}
            />
          </label>
          <label>
            {t(`fields.description.${language}`)}
            <textarea
              required
              name={`description.${language}`}
              lang={language}
              rows={3}
              maxLength={MAX_DESCRIPTION_LENGTH}
            />
          </label>
        </div>
      ))}
    </div>
  );
}
