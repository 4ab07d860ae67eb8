import type { SharedCard } from '@tarelka/core/community/feed/cards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useComposerParameters } from '../../../../hooks/community/feed/useComposerParameters';
import { useDraft } from '../../../../hooks/community/feed/useDraft';
import { useEditorExit } from '../../../../hooks/platform/common/useEditorExit';
import { publishPost, type PostDraftValues } from '../../../../stores/community/feed/publishPost';
import { showToast } from '../../../../stores/platform/common/toastStore';
import { AppText } from '../../../ui/AppText';
import { Button, IconButton } from '../../../ui/Button';
import { Section } from '../../../ui/Card';
import { ListGroup, ListRow } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { SuspensionGate } from '../../moderation/SuspensionGate';
import { useTermsGate } from '../../moderation/useTermsGate';
import { CardEditor } from './CardEditor';
import { isPublishable, PostFields } from './PostFields';

const CARD_KINDS = [
  ['recipe', 'book-outline'],
  ['meal', 'restaurant-outline'],
  ['summary', 'stats-chart-outline'],
] as const;

export function NewPostScreen(): ReactElement {
  const { t } = useTranslation(['community', 'contests']);
  const { initialSource, defaultSources, contestId } = useComposerParameters();
  const { draft, updateDraft, clearDraft } = useDraft<PostDraftValues>(
    `post:${JSON.stringify([initialSource, contestId])}`,
    { body: '', mediaIds: [], source: initialSource },
  );
  const { source } = draft;
  const [card, setCard] = useState<SharedCard | null>(null);
  const { runAfterTerms, termsSheet } = useTermsGate();
  // The draft is stored, so leaving needs no confirmation.
  const exitAfter = useEditorExit(false);

  async function submitPost(): Promise<void> {
    await publishPost(draft, card, contestId);
    clearDraft();
    showToast({ message: t(contestId ? 'contests:entered' : 'composer.posted') });
  }

  return (
    <Screen
      title={t(contestId ? 'contests:entryTitle' : 'composer.title')}
      footer={
        <SuspensionGate>
          <Button
            label={t(contestId ? 'contests:submitEntry' : 'composer.post')}
            isDisabled={(source !== null && card === null) || !isPublishable(draft, card !== null)}
            isBusy={exitAfter.isPending}
            onPress={() => runAfterTerms(() => exitAfter.run(submitPost))}
          />
        </SuspensionGate>
      }
    >
      <PostFields values={draft} onChange={updateDraft} />
      {source ? (
        <Section
          title={t(card ? 'composer.preview' : `cards.kinds.${source.kind}`)}
          action={
            !contestId && (
              <IconButton
                icon="close"
                color="secondary"
                label={t('composer.removeCard')}
                onPress={() => updateDraft({ source: null })}
              />
            )
          }
        >
          <CardEditor
            source={source}
            onSourceChange={(newSource) => updateDraft({ source: newSource })}
            onCardChange={setCard}
          />
        </Section>
      ) : (
        <Section title={t('composer.addCard')}>
          <ListGroup>
            {CARD_KINDS.map(([kind, icon]) => (
              <ListRow
                key={kind}
                icon={icon}
                title={t(`cards.kinds.${kind}`)}
                subtitle={t(`composer.hints.${kind}`)}
                onPress={() => updateDraft({ source: defaultSources[kind] })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <AppText variant="small" color="tertiary">
        {t('composer.audience')}
      </AppText>
      {termsSheet}
    </Screen>
  );
}
