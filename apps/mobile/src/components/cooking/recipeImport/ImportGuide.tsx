import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { ListGroup, ListRow } from '../../ui/List';

const TIP_ICONS = {
  websites: 'globe-outline',
  posts: 'chatbubbles-outline',
  sharing: 'share-outline',
  printed: 'book-outline',
  framing: 'scan-outline',
  amounts: 'checkmark-circle-outline',
  documents: 'document-text-outline',
  scans: 'scan-outline',
  duration: 'time-outline',
  model: 'sparkles-outline',
  playback: 'play-circle-outline',
} satisfies Record<string, IconName>;

const TIPS_BY_KIND = {
  link: ['websites', 'posts', 'sharing'],
  image: ['printed', 'framing', 'amounts'],
  pdf: ['documents', 'scans', 'sharing'],
  video: ['duration', 'model', 'playback'],
} as const;

/** What each kind of source can be, and how to get a good result from it. */
export function ImportGuide({ kind }: { kind: keyof typeof TIPS_BY_KIND }): ReactElement {
  const { t } = useTranslation('recipeImport');
  return (
    <Section title={t('guideTitle')}>
      <ListGroup>
        {TIPS_BY_KIND[kind].map((tip) => (
          <ListRow
            key={tip}
            icon={TIP_ICONS[tip]}
            title={t(`tips.${tip}.title`)}
            subtitle={t(`tips.${tip}.text`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
