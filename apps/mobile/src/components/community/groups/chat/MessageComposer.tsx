import type { MealCard, SharedCard } from '@tarelka/core/community/feed/cards';
import {
  MAX_MESSAGE_LENGTH,
  STICKER_IDS,
  type MessageAttachment,
} from '@tarelka/core/community/groups/group';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '../../../../hooks/community/feed/useDraft';
import { useLatestMealSource } from '../../../../hooks/community/feed/useLatestMealSource';
import { useAction } from '../../../../hooks/platform/common/useAction';
import { createDraft } from '../../../../stores/community/feed/draftStore';
import { queueMessage } from '../../../../stores/community/groups/outboxStore';
import { PhotoPickerButton } from '../../../platform/media/PhotoPickerButton';
import { Button, IconButton } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { MealCardEditor } from '../../feed/composer/MealCardEditor';
import { AttachedPhotos } from '../../feed/shared/AttachedPhotos';
import { ComposeBar } from '../../feed/shared/ComposeBar';
import { useTermsGate } from '../../moderation/useTermsGate';
import { StickerGrid } from '../Sticker';

const EMPTY_MESSAGE: { body: string; mediaIds: string[] } = { body: '', mediaIds: [] };

function MealPicker({ onSend }: { onSend: (card: MealCard) => void }): ReactElement {
  const { t } = useTranslation('community');
  const latestSource = useLatestMealSource();
  const [source = latestSource, setSource] = useState<typeof latestSource>();
  const [card, setCard] = useState<SharedCard | null>(null);
  return (
    <>
      <MealCardEditor source={source} onSourceChange={setSource} onCardChange={setCard} />
      <Button
        label={t('send')}
        isDisabled={!card}
        onPress={() => card?.kind === 'meal' && onSend(card)}
      />
    </>
  );
}

export function MessageComposer({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation(['groups', 'community']);
  const { draft, updateDraft, clearDraft } = useDraft(`message:${groupId}`, EMPTY_MESSAGE);
  const [picker, setPicker] = useState<'sticker' | 'meal' | null>(null);
  const { runAfterTerms, termsSheet } = useTermsGate();
  const body = draft.body.trim();
  const [mediaId] = draft.mediaIds;
  const draftSending = useAction(async () => {
    await queueMessage({
      id: draft.id,
      groupId,
      body,
      attachment: mediaId ? { kind: 'photo', mediaId } : null,
    });
    clearDraft();
  });
  const attachmentSending = useAction(async (attachment: MessageAttachment) => {
    await queueMessage(createDraft({ groupId, body: '', attachment }));
    setPicker(null);
  });
  return (
    <>
      <AttachedPhotos
        mediaIds={draft.mediaIds}
        onChange={(mediaIds) => updateDraft({ mediaIds })}
      />
      <ComposeBar
        label={t('chat.field')}
        maxLength={MAX_MESSAGE_LENGTH}
        value={draft.body}
        onChangeText={(text) => updateDraft({ body: text })}
      >
        <View style={styles.buttons}>
          {!mediaId && (
            <PhotoPickerButton isIconOnly onPick={(id) => updateDraft({ mediaIds: [id] })} />
          )}
          {body || mediaId ? (
            <IconButton
              variant="primary"
              icon="arrow-up"
              label={t('community:send')}
              onPress={() => runAfterTerms(draftSending.run)}
            />
          ) : (
            <>
              <IconButton
                icon="restaurant-outline"
                label={t('chat.pickers.meal')}
                onPress={() => runAfterTerms(() => setPicker('meal'))}
              />
              <IconButton
                icon="happy-outline"
                label={t('chat.pickers.sticker')}
                onPress={() => runAfterTerms(() => setPicker('sticker'))}
              />
            </>
          )}
        </View>
      </ComposeBar>
      {picker && (
        <Sheet title={t(`chat.pickers.${picker}`)} onClose={() => setPicker(null)}>
          {picker === 'meal' ? (
            <MealPicker onSend={attachmentSending.run} />
          ) : (
            <StickerGrid
              label={t('chat.pickers.sticker')}
              ids={STICKER_IDS}
              columnCount={4}
              size={52}
              onPress={(stickerId) => attachmentSending.run({ kind: 'sticker', stickerId })}
            />
          )}
        </Sheet>
      )}
      {termsSheet}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
