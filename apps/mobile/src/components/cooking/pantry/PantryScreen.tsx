import { getWeekStart } from '@tarelka/core/platform/common/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useDiscardGuard } from '../../../hooks/platform/common/useDiscardGuard';
import { addTypedStock } from '../../../stores/cooking/pantry/pantryStore';
import { useWeekPlan } from '../../../stores/cooking/planning/planStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { IconButton } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { StockSections } from './StockSections';

export function PantryScreen(): ReactElement {
  const { t } = useTranslation('pantry');
  const query = useWeekPlan(getWeekStart(useToday()));
  const [text, setText] = useState('');
  const addition = useAction(async () => {
    await addTypedStock(text);
    setText((currentText) => (currentText === text ? '' : currentText));
  });
  useDiscardGuard(text.trim() !== '');
  return (
    <Screen title={t('title')}>
      <TextField
        isLabelHidden
        label={t('add.field')}
        placeholder={t('add.placeholder')}
        value={text}
        onChangeText={setText}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => addition.run()}
        trailing={
          <IconButton
            icon="add-circle"
            label={t('add.confirm')}
            isDisabled={text.trim() === ''}
            onPress={addition.run}
          />
        }
      />
      <QueryView query={query}>{(plan) => <StockSections plan={plan} />}</QueryView>
    </Screen>
  );
}
