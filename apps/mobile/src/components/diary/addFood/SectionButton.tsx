import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { SectionFields } from '../entries/SectionFields';

interface SectionButtonProps {
  section: DiarySection;
  onChange: (section: DiarySection) => void;
}

export function SectionButton({ section, onChange }: SectionButtonProps): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('changeSection')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('changeSection')} onClose={closeSheet}>
          <SectionFields value={section} onChange={onChange} />
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
