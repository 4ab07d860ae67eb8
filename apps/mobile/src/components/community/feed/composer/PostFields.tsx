import {
  MAX_POST_LENGTH,
  MAX_POST_PHOTO_COUNT,
  type PostPatch,
} from '@tarelka/core/community/feed/post';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoPickerButton } from '../../../platform/media/PhotoPickerButton';
import { TextField } from '../../../ui/TextField';
import { AttachedPhotos } from '../shared/AttachedPhotos';

interface PostFieldsProps {
  values: Required<PostPatch>;
  onChange: (patch: Partial<PostPatch>) => void;
}

export function isPublishable({ body, mediaIds }: Required<PostPatch>, hasCard: boolean): boolean {
  const { length } = body.trim();
  return length <= MAX_POST_LENGTH && (hasCard || length > 0 || mediaIds.length > 0);
}

export function PostFields({
  values: { body, mediaIds },
  onChange,
}: PostFieldsProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  return (
    <>
      <TextField
        multiline
        isLabelHidden
        label={t('composer.text')}
        placeholder={t('composer.placeholder')}
        value={body}
        error={
          body.trim().length > MAX_POST_LENGTH
            ? t('common:validation.tooLong', { max: MAX_POST_LENGTH })
            : null
        }
        onChangeText={(text) => onChange({ body: text })}
      />
      <AttachedPhotos mediaIds={mediaIds} onChange={(ids) => onChange({ mediaIds: ids })} />
      {mediaIds.length < MAX_POST_PHOTO_COUNT && (
        <PhotoPickerButton onPick={(id) => onChange({ mediaIds: [...mediaIds, id] })} />
      )}
    </>
  );
}
