import { convertWeightToKg, WEIGHT_UNITS } from '@tarelka/core/account/profile/bodyUnits';
import { UNIT_SYSTEMS, type UnitSystem } from '@tarelka/core/account/profile/profile';
import {
  DATE_ORDERS,
  parseDateCell,
  type DateOrder,
} from '@tarelka/core/userData/import/tables/dateCells';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import type { ChoiceProps } from '../../ui/choice';
import { RadioCards } from '../../ui/RadioCards';
import { ScreenBody } from '../../ui/Screen';

interface QuestionStepProps<Answer> extends Pick<ChoiceProps<Answer>, 'options'> {
  question: string;
  reason: string;
  onAnswer: (answer: Answer) => void;
}

/** No option is selected at first, because a default would be a silent guess. */
function QuestionStep<Answer extends string>({
  question,
  reason,
  options,
  onAnswer,
}: QuestionStepProps<Answer>): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<Answer | null>(null);
  return (
    <ScreenBody
      footer={
        <Button
          label={t('actions.continue')}
          isDisabled={!answer}
          onPress={() => answer && onAnswer(answer)}
        />
      }
    >
      <AppText role="heading" variant="heading">
        {question}
      </AppText>
      <AppText color="secondary">{reason}</AppText>
      <RadioCards label={question} options={options} value={answer} onChange={setAnswer} />
    </ScreenBody>
  );
}

export function DateOrderStep({
  example,
  onAnswer,
}: {
  example: string;
  onAnswer: (order: DateOrder) => void;
}): ReactElement {
  const { t } = useTranslation('userData');
  const { formatDate } = useFormatters();
  return (
    <QuestionStep
      question={t('dateOrder.question', { example })}
      reason={t('dateOrder.reason')}
      options={DATE_ORDERS.map((order) => ({
        value: order,
        label: formatDate(parseDateCell(example, order) ?? '', 'LL'),
        description: t(`dateOrder.${order}`),
      }))}
      onAnswer={onAnswer}
    />
  );
}

export function UnitSystemStep({
  example,
  onAnswer,
}: {
  example: number;
  onAnswer: (unitSystem: UnitSystem) => void;
}): ReactElement {
  const { t } = useTranslation(['userData', 'common']);
  const { formatNumber } = useFormatters();
  const formatWeight = (value: number, unitSystem: UnitSystem): string =>
    `${formatNumber(value, 1)}\u00a0${t(`common:units.${WEIGHT_UNITS[unitSystem]}`)}`;
  const descriptions = {
    metric: formatWeight(example, 'metric'),
    imperial: `${formatWeight(example, 'imperial')} = ${formatWeight(convertWeightToKg(example, 'imperial'), 'metric')}`,
  };
  return (
    <QuestionStep
      question={t('unitSystem.question')}
      reason={t('unitSystem.reason', { example: formatNumber(example, 1) })}
      options={UNIT_SYSTEMS.map((value) => ({
        value,
        label: t(`unitSystem.${value}`),
        description: descriptions[value],
      }))}
      onAnswer={onAnswer}
    />
  );
}
