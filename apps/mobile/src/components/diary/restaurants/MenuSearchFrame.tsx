import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { MAX_FOOD_QUERY_LENGTH } from '@tarelka/core/food/products/endpoints';
import { truncateText } from '@tarelka/core/platform/common/text';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSectionParameters } from '../../../hooks/diary/entries/useSectionParameters';
import { useDebouncedValue } from '../../../hooks/platform/common/useDebouncedValue';
import { logEntries } from '../../../stores/diary/entries/diaryStore';
import { Button } from '../../ui/Button';
import { ScreenBody, ScreenFrame } from '../../ui/Screen';
import { SearchField } from '../../ui/TextField';

interface MenuSearchFrameProps {
  title: string;
  searchLabel: string;
  /** `logDraft` adds an entry to the diary section of the route. */
  children: (query: string, logDraft: (draft: EntryDraft) => Promise<void>) => ReactNode;
}

/** A restaurant screen. It stays open while the user logs the items of one order. */
export function MenuSearchFrame({
  title,
  searchLabel,
  children,
}: MenuSearchFrameProps): ReactElement {
  const { t } = useTranslation();
  const section = useSectionParameters();
  const [text, setText] = useState('');
  const [hasLogged, setHasLogged] = useState(false);
  const query = useDebouncedValue(truncateText(text.trim(), MAX_FOOD_QUERY_LENGTH), '');

  async function logDraft(draft: EntryDraft): Promise<void> {
    await logEntries([{ ...draft, ...section }]);
    setHasLogged(true);
  }

  return (
    <ScreenFrame
      title={title}
      toolbar={<SearchField label={searchLabel} value={text} onChangeText={setText} />}
    >
      <ScreenBody
        footer={
          hasLogged && <Button label={t('actions.done')} onPress={() => router.dismissAll()} />
        }
      >
        {children(query, logDraft)}
      </ScreenBody>
    </ScreenFrame>
  );
}
