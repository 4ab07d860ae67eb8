import { WEIGHT_UNITS } from '@tarelka/core/account/profile/bodyUnits';
import { UNIT_SYSTEMS, type UnitSystem } from '@tarelka/core/account/profile/profile';
import { getYear } from '@tarelka/core/platform/common/dates';
import {
  convertToKilograms,
  type WeightSystem,
} from '@tarelka/core/userData/import/records/buildImportRecords';
import {
  DATE_ORDERS,
  parseDateCell,
  type DateOrder,
} from '@tarelka/core/userData/import/tables/dateCells';
import type { TableColumns } from '@tarelka/core/userData/import/tables/layouts';
import type { GuessedColumn } from '@tarelka/core/userData/import/tables/uncertainty';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { getToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import type { ChoiceProps } from '../../ui/choice';
import { RadioCards } from '../../ui/RadioCards';
import { ScreenBody } from '../../ui/Screen';
import { formatColumnName } from './ColumnsStep';

/** Stones are offered only for a value that could be a body weight in them. */
const MAX_STONE_COUNT = 40;
const OFFERED_YEAR_COUNT = 10;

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

export function ColumnKindStep({
  table,
  column,
  onAnswer,
}: {
  table: TableColumns;
  column: GuessedColumn;
  onAnswer: (isConfirmed: boolean) => void;
}): ReactElement {
  const { t } = useTranslation('userData');
  const index = table.columnIndexes[column] ?? 0;
  return (
    <QuestionStep
      question={t('columnKind.question', { header: formatColumnName(table, index) })}
      reason={t('columnKind.reason', {
        name: table.fileName.split('/').at(-1),
        example: table.samples[index],
      })}
      options={[
        { value: column, label: t(`columns.names.${column}`) },
        { value: 'other', label: t(`columnKind.${column}`), description: t('columns.none') },
      ]}
      onAnswer={(answer) => onAnswer(answer === column)}
    />
  );
}

export function YearStep({
  example,
  onAnswer,
}: {
  example: string;
  onAnswer: (year: number) => void;
}): ReactElement {
  const { t } = useTranslation('userData');
  const currentYear = getYear(getToday());
  const years = Array.from({ length: OFFERED_YEAR_COUNT }, (_, index) => `${currentYear - index}`);
  return (
    <QuestionStep
      question={t('year.question', { example })}
      reason={t('year.reason')}
      options={years.map((year) => ({ value: year, label: year }))}
      onAnswer={(year) => onAnswer(Number(year))}
    />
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
      options={DATE_ORDERS.filter((order) => parseDateCell(example, order)).map((order) => ({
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
  isLifted,
  onAnswer,
}: {
  example: number;
  /** `example` is the weight of a set, not a body weight. */
  isLifted?: boolean;
  onAnswer: (unitSystem: WeightSystem) => void;
}): ReactElement {
  const { t } = useTranslation(['userData', 'common']);
  const { formatNumber } = useFormatters();
  const formatWeight = (value: number, unitSystem: UnitSystem): string =>
    `${formatNumber(value, 1)}\u00a0${t(`common:units.${WEIGHT_UNITS[unitSystem]}`)}`;
  const systems: readonly WeightSystem[] =
    !isLifted && example < MAX_STONE_COUNT ? [...UNIT_SYSTEMS, 'stones'] : UNIT_SYSTEMS;
  const descriptions = {
    metric: formatWeight(example, 'metric'),
    imperial: `${formatWeight(example, 'imperial')} = ${formatWeight(convertToKilograms(example, 'imperial'), 'metric')}`,
    stones: formatWeight(convertToKilograms(example, 'stones'), 'metric'),
  };
  return (
    <QuestionStep
      question={t('unitSystem.question')}
      reason={t(isLifted ? 'unitSystem.liftedReason' : 'unitSystem.reason', {
        example: formatNumber(example, 1),
      })}
      options={systems.map((value) => ({
        value,
        label: t(`unitSystem.${value}`),
        description: descriptions[value],
      }))}
      onAnswer={onAnswer}
    />
  );
}
