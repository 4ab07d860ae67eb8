import {
  locateSet,
  type DraftsTransform,
  type ExerciseDraft,
  type SetDraft,
} from '@tarelka/core/health/workouts/exerciseDrafts';
import { getWeightKind, isSetValid } from '@tarelka/core/health/workouts/loggedExercise';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, typography } from '../../../../constants/theme';
import { useSetField, type SetFieldInput } from '../../../../hooks/health/workouts/useSetField';
import { useTrainingFormatters } from '../../../../hooks/health/workouts/useTrainingFormatters';
import { useTheme } from '../../../../hooks/platform/common/useTheme';
import { useExercise } from '../../../../stores/health/workouts/workoutBundleStore';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Touchable } from '../../../ui/Touchable';
import { SET_TYPE_COLORS } from '../workoutAppearance';

export interface SetEditorHandlers {
  onChange: (transform: DraftsTransform) => void;
  /** Without it the sets have no check marks, as in a saved activity. */
  onMarkSet?: (draftId: string, setId: number, isDone: boolean) => Promise<void>;
}

interface SetRowProps extends SetEditorHandlers {
  draft: ExerciseDraft;
  set: SetDraft;
  onOpenMenu: () => void;
}

const MAX_FONT_SCALE = 1.3;
const WEIGHT_SIGNS = { total: '', added: '+', assistance: '−' };

function NumberCell({
  label,
  input: { error, inputProps },
}: {
  label: string;
  input: SetFieldInput;
}): ReactElement {
  const { colors, name: themeName } = useTheme();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      keyboardAppearance={themeName}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      maxLength={8}
      enterKeyHint="done"
      selectTextOnFocus
      style={[
        inputProps.inputMode === 'decimal' ? styles.weightColumn : styles.amountColumn,
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.page,
          borderColor: error ? colors.error : colors.border,
        },
      ]}
      {...inputProps}
    />
  );
}

export function SetTableHeader({
  draft,
  isChecklist,
}: {
  draft: ExerciseDraft;
  isChecklist: boolean;
}): ReactElement {
  const { t } = useTranslation('workouts');
  const { weightUnit } = useTrainingFormatters();
  const weightKind = getWeightKind(draft.exerciseKey, useExercise(draft.exerciseKey)?.measurement);
  const textProps = {
    variant: 'caption',
    color: 'tertiary',
    align: 'center',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <Row aria-hidden gap="xs">
      <AppText {...textProps} style={styles.buttonColumn}>
        {t('log.columns.set')}
      </AppText>
      {isChecklist && (
        <AppText {...textProps} style={styles.previousColumn}>
          {t('log.columns.previous')}
        </AppText>
      )}
      <AppText {...textProps} style={styles.weightColumn}>
        {WEIGHT_SIGNS[weightKind] + weightUnit}
      </AppText>
      <AppText {...textProps} style={styles.amountColumn}>
        {t(`log.columns.${draft.unit}`)}
      </AppText>
      {isChecklist && <View style={styles.buttonColumn} />}
    </Row>
  );
}

export function SetRow({ draft, set, onChange, onMarkSet, onOpenMenu }: SetRowProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { colors, tints } = useTheme();
  const { formatSet, weightUnit } = useTrainingFormatters();
  const [hasTriedToMark, setHasTriedToMark] = useState(false);
  const weightInput = useSetField(draft, set, 'weightKg', onChange);
  const amountInput = useSetField(draft, set, draft.unit, onChange);
  const { setNumber, previousSet } = locateSet(draft, set);
  const setName = t(set.type === 'warmup' ? 'log.warmupName' : 'log.setName', {
    number: setNumber,
  });
  const isIncomplete = (hasTriedToMark || set.isDone) && !isSetValid(set);
  const error =
    weightInput.error ??
    amountInput.error ??
    (isIncomplete ? t(`log.missing.${draft.unit}`) : null);
  return (
    <Column gap="xs" testID="set">
      <Row
        gap="xs"
        style={[styles.row, onMarkSet && set.isDone && { backgroundColor: tints.success }]}
      >
        <Touchable
          aria-label={t('log.setOptions', { set: setName, type: t(`log.setTypes.${set.type}`) })}
          style={styles.button}
          onPress={onOpenMenu}
        >
          <AppText
            variant="subtitle"
            color={SET_TYPE_COLORS[set.type]}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isNumeric
          >
            {set.type === 'normal' ? setNumber : t(`log.setMarks.${set.type}`)}
          </AppText>
        </Touchable>
        {onMarkSet && (
          <AppText
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.previousColumn}
          >
            {previousSet ? formatSet(previousSet, true) : '—'}
          </AppText>
        )}
        <NumberCell
          label={`${setName}: ${t('log.fields.weightKg')}, ${weightUnit}`}
          input={weightInput}
        />
        <NumberCell label={`${setName}: ${t(`log.fields.${draft.unit}`)}`} input={amountInput} />
        {onMarkSet && (
          <Touchable
            role="checkbox"
            aria-checked={set.isDone}
            aria-label={t('log.setDone', { set: setName })}
            isRepeatable={false}
            style={[
              styles.button,
              { backgroundColor: set.isDone ? colors.success : colors.control },
            ]}
            onPress={() => {
              setHasTriedToMark(true);
              return onMarkSet(draft.id, set.id, !set.isDone);
            }}
          >
            <Icon name="checkmark" color={set.isDone ? 'onFill' : 'secondary'} />
          </Touchable>
        )}
      </Row>
      {error ? (
        <AppText role="alert" variant="small" color="error">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.control },
  buttonColumn: { width: MIN_TOUCH_SIZE },
  previousColumn: { flex: 5, minWidth: 0 },
  weightColumn: { flex: 5, minWidth: 0 },
  amountColumn: { flex: 4, minWidth: MIN_TOUCH_SIZE },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderWidth: 1,
    borderRadius: radii.control,
    textAlign: 'center',
    fontFamily: typography.subtitle.fontFamily,
    fontSize: typography.subtitle.fontSize,
  },
});
