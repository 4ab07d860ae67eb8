import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { ProgressRing } from '../../ui/Progress';
import { ScreenBody } from '../../ui/Screen';

interface ProgressStepProps {
  task: 'reading' | 'saving';
  percent: number;
  onCancel: () => void;
}

export function ProgressStep({ task, percent, onCancel }: ProgressStepProps): ReactElement {
  const { t } = useTranslation('userData');
  const title = t(`progress.${task}.title`);
  return (
    <ScreenBody
      footer={
        <Button variant="secondary" label={t(`progress.${task}.cancel`)} onPress={onCancel} />
      }
    >
      <Column gap="xl" align="center" justify="center" isFlexible>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressRing size={160} value={percent} max={100}>
            <AppText variant="display" isNumeric>
              {t('progress.percent', { percent })}
            </AppText>
          </ProgressRing>
        </View>
        <Column gap="xs">
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText color="secondary" align="center">
            {t(`progress.${task}.message`)}
          </AppText>
        </Column>
      </Column>
    </ScreenBody>
  );
}
