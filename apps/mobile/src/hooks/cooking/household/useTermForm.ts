import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_TERM_LENGTH,
  splitTermText,
  type PreferenceKind,
} from '@tarelka/core/cooking/household/foodTerms';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import { addTerms } from '../../../stores/cooking/household/householdActions';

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

export interface TermForm {
  control: Control<{ text: string }>;
  hasText: boolean;
  /** Adds the typed terms, if any. Resolves to false when the text is invalid. */
  submitText: () => Promise<boolean>;
}

export function useTermForm(kind: PreferenceKind): TermForm {
  const { control, formState, getValues, reset, trigger } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
    mode: 'onChange',
  });

  async function submitText(): Promise<boolean> {
    if (!(await trigger('text', { shouldFocus: true }))) return false;
    const terms = splitTermText(getValues('text')).map((text) => ({ text }));
    if (terms.length > 0) await addTerms(kind, terms);
    reset();
    return true;
  }

  return { control, hasText: formState.isDirty, submitText };
}
