import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { LabelReading } from '@tarelka/core/food/labels/endpoints';
import { NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LabelSource } from '../../../stores/diary/scanning/labelStore';
import { queueScan, type PendingBarcode } from '../../../stores/diary/scanning/pendingBarcodeStore';
import { readLabelPhoto } from '../../../stores/diary/scanning/readLabelPhoto';
import { showErrorToast } from '../../../stores/platform/common/toastStore';
import {
  customFoodFormSchema,
  type CustomFoodForm,
  type CustomFoodTexts,
} from '../../food/foods/customFoodFormSchema';
import { useFormatters } from '../../platform/common/useFormatters';

interface LabelPhoto {
  mediaId: string;
  /** `stored` is the photo of a saved food; `failed` can be retried. */
  status: 'stored' | 'reading' | 'read' | 'unreadable' | 'queued' | 'failed';
}

export interface LabelScan {
  photo: LabelPhoto | null;
  /** The text that was read for each doubtful field; a field is marked until its text changes. */
  doubtfulTexts: Partial<Record<LabelReading['doubtfulFields'][number], string>>;
  pending: PendingBarcode | null;
  readPhoto: (mediaId: string) => void;
  /** Stores the photo with the form's name, amount and offer, to be read on reconnection. */
  queuePhoto: (mediaId: string, section: DiarySection) => Promise<void>;
}

function getInitialPhoto({ unreadMediaId, pending, record }: LabelSource): LabelPhoto | null {
  const mediaId = unreadMediaId ?? pending?.photoMediaId;
  if (mediaId) return { mediaId, status: 'reading' };
  return record?.photoMediaId ? { mediaId: record.photoMediaId, status: 'stored' } : null;
}

/** Fills `form` from label photos. Without a `section`, a photo cannot wait in the diary. */
export function useLabelScan(
  form: CustomFoodForm,
  source: LabelSource,
  section: DiarySection | null,
): LabelScan {
  const { formatInputNumber } = useFormatters();
  const [photo, setPhoto] = useState(getInitialPhoto(source));
  const [doubtfulTexts, setDoubtfulTexts] = useState<LabelScan['doubtfulTexts']>({});
  const [pending, setPending] = useState(source.pending);
  /** Null after unmounting, so that a late reply changes nothing. */
  const latestRequest = useRef<Promise<unknown> | null>(null);

  async function queuePhoto(photoMediaId: string, targetSection: DiarySection): Promise<void> {
    const { shape } = customFoodFormSchema.in;
    const name = shape.name.safeParse(form.getValues('name')).data ?? null;
    const quantity = shape.quantity.safeParse(form.getValues('quantity')).data ?? null;
    setPending(
      await queueScan(targetSection, {
        id: pending?.id,
        barcode: source.barcode,
        name,
        quantity,
        photoMediaId,
        isOffered: form.getValues('isOffered'),
      }),
    );
  }

  /** Keeps the fields that the user has changed since `previousTexts`. */
  function applyReading(reading: LabelReading, previousTexts: CustomFoodTexts): void {
    const { amounts, doubtfulFields, servingSize, ...format } = reading;
    const texts = {
      ...format,
      ...buildRecord(NUTRIENT_KEYS, (key) => formatInputNumber(amounts[key])),
      servingSize:
        servingSize || format.basis === 'perServing'
          ? formatInputNumber(servingSize)
          : previousTexts.servingSize,
      energyUnit: 'kcal' as const,
    };
    for (const field of Object.keys(texts) as (keyof typeof texts)[]) {
      if (form.getValues(field) === previousTexts[field])
        form.setValue(field, texts[field], { shouldDirty: true });
    }
    form.clearErrors();
    setDoubtfulTexts(buildRecord(doubtfulFields, (field) => texts[field]));
  }

  async function receiveReading(
    mediaId: string,
    request: Promise<LabelReading | null>,
  ): Promise<void> {
    latestRequest.current = request;
    const previousTexts = { ...form.getValues() };
    const [result] = await Promise.allSettled([request]);
    if (latestRequest.current !== request) return;
    if (result.status === 'fulfilled') {
      if (result.value) applyReading(result.value, previousTexts);
      return setPhoto({ mediaId, status: result.value ? 'read' : 'unreadable' });
    }
    try {
      if (section) await queuePhoto(mediaId, section);
      setPhoto({ mediaId, status: section ? 'queued' : 'failed' });
    } catch (error) {
      setPhoto({ mediaId, status: 'failed' });
      showErrorToast(error);
    }
  }

  const readInitialPhoto = useEffectEvent(() => {
    const { unreadMediaId } = source;
    if (unreadMediaId) void receiveReading(unreadMediaId, readLabelPhoto(unreadMediaId));
    else if (pending?.photoMediaId)
      void receiveReading(pending.photoMediaId, Promise.resolve(pending.reading));
  });
  useEffect(() => {
    readInitialPhoto();
    return () => {
      latestRequest.current = null;
    };
  }, []);

  function readPhoto(mediaId: string): void {
    setPhoto({ mediaId, status: 'reading' });
    void receiveReading(mediaId, readLabelPhoto(mediaId));
  }

  return { photo, doubtfulTexts, pending, readPhoto, queuePhoto };
}
