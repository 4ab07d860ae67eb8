import {
  DIETS,
  type Preset,
  type StoredPreferenceKind,
} from '@tarelka/core/cooking/household/foodTerms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TermForm } from '../../../hooks/cooking/household/useTermForm';
import { useAction } from '../../../hooks/platform/common/useAction';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { FormField } from '../../ui/FormField';
import { Column, Row } from '../../ui/Layout';
import { TypedTermRow } from './TypedTermRow';

/** `rare` chips appear on request, or while they are selected. */
const PRESETS: Record<StoredPreferenceKind, { common: Preset[]; rare: Preset[] }> = {
  avoid: {
    common: [
      'peanuts',
      'treeNuts',
      'milk',
      'egg',
      'gluten',
      'soy',
      'fish',
      'shellfish',
      'sesame',
      'pork',
    ],
    rare: ['meat', 'beef', 'poultry', 'mushrooms', 'mustard', 'celery', 'honey', 'alcohol'],
  },
  like: { common: ['poultry', 'beef', 'pork', 'fish', 'shellfish', 'egg', 'mushrooms'], rare: [] },
  dislike: { common: ['fish', 'shellfish', 'mushrooms', 'egg'], rare: [] },
};

interface PreferenceSectionProps {
  form: TermForm;
  /** Replaces the text about the household. */
  hint?: string;
}

export function PreferenceSection({ form, hint }: PreferenceSectionProps): ReactElement {
  const { kind, terms } = form;
  const { t } = useTranslation('household');
  const [isExpanded, setIsExpanded] = useState(false);
  const submission = useAction(form.submitText);
  const { common, rare } = PRESETS[kind];
  const isSelected = (preset: Preset): boolean =>
    terms.some((term) => 'preset' in term && term.preset === preset);
  const visibleRarePresets = isExpanded ? rare : rare.filter(isSelected);

  function renderChip(preset: Preset): ReactElement {
    return (
      <Chip
        key={preset}
        label={t(`presets.${preset}`)}
        isSelected={isSelected(preset)}
        onPress={() => (isSelected(preset) ? form.onRemove({ preset }) : form.onAdd([{ preset }]))}
      />
    );
  }

  return (
    <Section title={t(`${kind}.title`)}>
      <Card testID={`preferences-${kind}`}>
        <AppText variant="small" color="secondary">
          {hint ?? t(`${kind}.hint`)}
        </AppText>
        <Row isWrapping>
          {[...common, ...visibleRarePresets].map(renderChip)}
          {visibleRarePresets.length < rare.length && (
            <Chip icon="chevron-down" label={t('terms.more')} onPress={() => setIsExpanded(true)} />
          )}
        </Row>
        {kind === 'avoid' && (
          <Column gap="xs">
            <AppText variant="smallStrong" color="secondary">
              {t('terms.diet')}
            </AppText>
            <Row isWrapping>{DIETS.map(renderChip)}</Row>
          </Column>
        )}
        <FormField
          control={form.control}
          name="text"
          label={t(`${kind}.field`)}
          placeholder={t(`${kind}.placeholder`)}
          autoCapitalize="none"
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => submission.run()}
          trailing={
            <IconButton
              icon="add-circle"
              label={t(`${kind}.add`)}
              isDisabled={!form.hasText}
              onPress={submission.run}
            />
          }
        />
        {terms.map(
          (term) => 'text' in term && <TypedTermRow key={term.text} list={form} text={term.text} />,
        )}
      </Card>
    </Section>
  );
}
