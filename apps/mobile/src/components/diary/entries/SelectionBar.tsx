import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useHardwareBack } from '../../../hooks/platform/common/useHardwareBack';
import { deleteEntries } from '../../../stores/diary/entries/diaryStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';
import { DestinationSheet } from './DestinationSheet';
import { NewSavedMealSheet } from './SavedMealSheet';

const ACTIONS = [
  { name: 'move', icon: 'arrow-redo-outline', color: 'accent' },
  { name: 'copy', icon: 'copy-outline', color: 'accent' },
  { name: 'save', icon: 'bookmark-outline', color: 'accent' },
  { name: 'delete', icon: 'trash-outline', color: 'error' },
] as const;

interface SelectionBarProps {
  date: LocalDate;
  entries: readonly DiaryEntry[];
  onClose: () => void;
}

/** The actions for the selected entries of a day. */
export function SelectionBar({ date, entries, onClose }: SelectionBarProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const [sheet, setSheet] = useState<'move' | 'copy' | 'save' | null>(null);
  useHardwareBack(useIsFocused() ? onClose : undefined);
  return (
    <>
      <Row style={styles.summary}>
        <AppText aria-live="polite" variant="subtitle" isFlexible>
          {t('selection.count', { number: entries.length })}
        </AppText>
        <Button variant="text" label={t('common:actions.cancel')} onPress={onClose} />
      </Row>
      <Row gap="xs" isWrapping>
        {ACTIONS.map(({ name, icon, color }) => (
          <Touchable
            key={name}
            disabled={entries.length === 0}
            isRepeatable={false}
            onPress={() =>
              name === 'delete' ? deleteEntries(entries).then(onClose) : setSheet(name)
            }
            style={styles.action}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText variant="caption" color={color}>
              {t(`selection.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      {sheet === 'save' && (
        <NewSavedMealSheet entries={entries} onSaved={onClose} onClose={() => setSheet(null)} />
      )}
      {(sheet === 'move' || sheet === 'copy') && (
        <DestinationSheet
          operation={sheet}
          sourceDate={date}
          entries={entries}
          onDone={onClose}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -spacing.sm },
  action: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
