import { importTextSchema } from '@tarelka/core/cooking/recipeImport/endpoints';
import { findUrl } from '@tarelka/core/cooking/recipeImport/links';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { translateErrorCode } from '../../../i18n/translateError';
import type { ImportSource } from '../../../services/cooking/recipeImport/types';
import type { PhotoSource } from '../../../services/platform/media/types';
import { createTextSource } from '../../../stores/cooking/recipeImport/importActions';
import { consumeSharedSource } from '../../../stores/cooking/recipeImport/incomingShareStore';
import { getServices } from '../../../stores/platform/common/servicesStore';
import { pickPhotoUri } from '../../../stores/platform/media/photoRecovery';
import { createFormResolver } from '../../platform/common/formResolver';
import { createTextFieldSchema } from '../../platform/common/formSchemas';
import { useDiscardGuard } from '../../platform/common/useDiscardGuard';
import type { RecipeImport } from './useRecipeImport';

export type ImportKind = ImportSource['kind'];
type FormValues = Record<'link' | 'text', string>;

const linkFieldSchema = z.string().transform((text, context) => {
  const url = findUrl(text);
  if (!url) context.addIssue(translateErrorCode('link_invalid'));
  return url ?? text;
});

/** Only the field of the selected kind is validated; the other keeps its text. */
function createFormSchema(kind: ImportKind): z.ZodType<FormValues, FormValues> {
  return z.object({
    link: kind === 'link' ? linkFieldSchema : z.string(),
    text: kind === 'text' ? createTextFieldSchema(importTextSchema) : z.string(),
  });
}

export interface ImportFormState {
  kind: ImportKind;
  control: Control<FormValues>;
  selectKind(kind: ImportKind): void;
  pasteFromClipboard(name: keyof FormValues): Promise<void>;
  submitText(): Promise<void>;
  importPhoto(source: PhotoSource): Promise<void>;
  importFile(kind: 'pdf' | 'video'): Promise<void>;
}

export function useImportForm({ startImport, resetImport }: RecipeImport): ImportFormState {
  const [kind, setKind] = useState<ImportKind>('link');
  const { control, setValue, handleSubmit } = useForm<FormValues>({
    defaultValues: { link: '', text: '' },
    resolver: createFormResolver(createFormSchema(kind)),
  });
  useDiscardGuard(useWatch({ control, name: 'text', compute: (text) => text.trim() !== '' }));

  const importSharedSource = useEffectEvent(() => {
    const source = consumeSharedSource();
    if (!source) return;
    setKind(source.kind);
    if ('text' in source) setValue(source.kind, source.text);
    void startImport(source);
  });
  useEffect(() => importSharedSource(), []);

  return {
    kind,
    control,
    selectKind(nextKind) {
      resetImport();
      setKind(nextKind);
    },
    async pasteFromClipboard(name) {
      const text = await getServices().readClipboardText();
      setValue(name, text, { shouldValidate: true });
    },
    submitText: handleSubmit(({ link, text }) =>
      startImport(kind === 'link' ? { kind, text: link } : createTextSource(text)),
    ),
    async importPhoto(source) {
      const uri = await pickPhotoUri(source);
      if (uri) await startImport({ kind: 'image', uri });
    },
    async importFile(fileKind) {
      const file = await getServices().pickImportFile(fileKind);
      if (file) await startImport(file);
    },
  };
}
