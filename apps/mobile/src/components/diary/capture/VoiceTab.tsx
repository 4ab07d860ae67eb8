import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useDictation } from '../../../hooks/diary/capture/useDictation';
import type { MealCapture } from '../../../hooks/diary/capture/useMealCapture';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ScreenBody } from '../../ui/Screen';
import { Touchable } from '../../ui/Touchable';
import { AttachedPhoto } from './AttachedPhoto';
import { EstimateError, EstimateFooter } from './EstimateControls';
import { MealTextField } from './MealTextField';

export function VoiceTab({ capture }: { capture: MealCapture }): ReactElement {
  const { t } = useTranslation('capture');
  const { colors, tints } = useTheme();
  const { text, setText, request, canSubmit, submitText } = capture.text;
  const { isListening, errorCode, toggleListening } = useDictation(text, setText);
  const [isEditing, setIsEditing] = useState(false);
  const hasText = text.trim() !== '';
  const idleTitle = t(hasText ? 'voice.addMore' : 'voice.prompt');

  return (
    <ScreenBody
      footer={
        <EstimateFooter
          request={request}
          isDisabled={!canSubmit || isListening}
          onSubmit={() => submitText('voice')}
        />
      }
    >
      <EstimateError errorCode={errorCode} />
      <Column gap="sm" align="center" justify="center" style={styles.recorder}>
        <View style={[styles.ring, isListening && { backgroundColor: tints.accent }]}>
          <View style={[styles.ring, { backgroundColor: tints.accent }]}>
            <Touchable
              aria-label={t(isListening ? 'voice.stop' : 'voice.start')}
              onPress={toggleListening}
              style={[styles.button, { backgroundColor: colors.accent }]}
            >
              <Icon name={isListening ? 'stop' : 'mic'} size={36} color="onFill" />
            </Touchable>
          </View>
        </View>
        <AppText aria-live="polite" variant="title" align="center">
          {isListening ? t('voice.listening') : idleTitle}
        </AppText>
        {!hasText && (
          <AppText color="secondary" align="center">
            {t('voice.example')}
          </AppText>
        )}
      </Column>
      {(hasText || isEditing) && (
        <MealTextField
          value={text}
          onChangeText={setText}
          multiline
          label={t('voice.transcript')}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
        />
      )}
      <AttachedPhoto
        mediaId={capture.attachedMediaId}
        onRemove={() => capture.photo.setMediaId(null)}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  recorder: { flexGrow: 1 },
  ring: { padding: spacing.md, borderRadius: radii.full },
  button: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
