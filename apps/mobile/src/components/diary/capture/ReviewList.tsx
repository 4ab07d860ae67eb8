import { findCommonSection } from '@tarelka/core/diary/capture/mealReview';
import { sumEntryNutrients } from '@tarelka/core/diary/entries/entryTotals';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { formatPhotoTitle } from '@tarelka/core/diary/entries/photoGroups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaptureTab } from '../../../hooks/diary/capture/useCaptureTabs';
import type { MealCapture } from '../../../hooks/diary/capture/useMealCapture';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AiQuotaCounter } from '../../account/ai/AiQuotaCounter';
import { NutrientSummary } from '../../food/foods/NutrientSummary';
import { Button } from '../../ui/Button';
import { ScreenBody } from '../../ui/Screen';
import { AttachedPhoto } from './AttachedPhoto';
import { RequestStatus } from './EstimateControls';
import { PhotoReviewHeader, TextReviewHeader } from './ReviewHeaders';
import { ReviewItems } from './ReviewItems';
import { ReviewMealChips } from './ReviewMealChips';
import { UnresolvedCount } from './UnresolvedPhrase';

interface ReviewListProps {
  capture: MealCapture;
  onMealChange: (meal: Meal) => void;
  onTabChange: (tab: CaptureTab) => void;
}

/** Shows the photo's foods and the described foods together, and logs both. */
export function ReviewList({ capture, onMealChange, onTabChange }: ReviewListProps): ReactElement {
  const { t } = useTranslation('capture');
  const { language, formatKcal } = useFormatters();
  const { photo, text, destination, rows, entries } = capture;
  const save = useAction(capture.saveReviews);
  const listProps = {
    destination,
    hasCommonSection: findCommonSection(rows, destination) !== null,
  };
  const count = entries.length;
  const totals = sumEntryNutrients(entries);

  function editPhoto(): void {
    photo.closeReview();
    onTabChange('photo');
  }

  function editText(): void {
    text.closeReview();
    onTabChange(text.inputMethod);
  }

  return (
    <ScreenBody
      footer={
        <>
          <RequestStatus request={photo.request} label={t('review.estimatingPhoto')} />
          <RequestStatus request={text.request} label={t('review.refining')} />
          {!text.request.isPending && <UnresolvedCount rows={rows} />}
          <Button
            label={
              count > 0
                ? t('review.save', { count, kcal: formatKcal(totals.kcal) })
                : t('review.nothingToSave')
            }
            isDisabled={count === 0}
            isBusy={save.isPending}
            onPress={save.run}
          />
        </>
      }
    >
      {photo.review && (
        <>
          <PhotoReviewHeader
            review={photo.review}
            title={formatPhotoTitle(capture.photoEntries, language)}
            onEdit={editPhoto}
          />
          <ReviewItems review={photo.review} {...listProps} />
        </>
      )}
      {text.review && (
        <>
          <TextReviewHeader text={text.text} onEdit={editText} />
          <AttachedPhoto
            mediaId={capture.attachedMediaId}
            onRemove={() => photo.setMediaId(null)}
          />
          <ReviewItems review={text.review} {...listProps} />
        </>
      )}
      <ReviewMealChips rows={rows} destination={destination} onChange={onMealChange} />
      {count > 0 && <NutrientSummary nutrients={totals} caption={t('review.total')} />}
      <AiQuotaCounter />
    </ScreenBody>
  );
}
