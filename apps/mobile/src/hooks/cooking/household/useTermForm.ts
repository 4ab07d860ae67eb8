import {
  MAX_TERM_LENGTH,
  splitTermText,
  type FoodTerm,
  type StoredPreferenceKind,
} from '@tarelka/core/cooking/household/foodTerms';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import { createFormResolver } from '../../platform/common/formResolver';

const formSchema = z.object({
  text: z
    .string()
    .refine((text) => text.trim() === '' || splitTermText(text).length > 0, {
      error: () => i18n.t('household:terms.noWords'),
    })
    .refine((text) => splitTermText(text).every((part) => part.length <= MAX_TERM_LENGTH), {
      error: () => i18n.t('household:terms.tooLong', { max: MAX_TERM_LENGTH }),
    }),
});

/** A list of terms and its edits, which are either stored at once or kept in a form. */
export interface TermList {
  kind: StoredPreferenceKind;
  terms: readonly FoodTerm[];
  onAdd: (terms: FoodTerm[]) => Promise<void> | void;
  onRemove: (term: FoodTerm) => Promise<void> | void;
}

export interface TermForm extends TermList {
  control: Control<{ text: string }>;
  hasText: boolean;
  /** Adds the typed terms, if any. Resolves to them, or to null when the text is invalid. */
  submitText: () => Promise<FoodTerm[] | null>;
}

export function useTermForm(list: TermList): TermForm {
  const { control, formState, getValues, reset, trigger } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { text: '' },
    mode: 'onChange',
  });

  async function submitText(): Promise<FoodTerm[] | null> {
    if (!(await trigger('text', { shouldFocus: true }))) return null;
    const terms = splitTermText(getValues('text')).map((text) => ({ text }));
    if (terms.length > 0) await list.onAdd(terms);
    reset();
    return terms;
  }

  return { ...list, control, hasText: formState.isDirty, submitText };
}
