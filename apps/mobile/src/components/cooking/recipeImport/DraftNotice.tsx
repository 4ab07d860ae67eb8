import type { ImportResult } from '@tarelka/core/cooking/recipeImport/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { DoubtfulAmounts } from './DoubtfulAmounts';

/** Says how the draft was read and what it lacks. */
export function DraftNotice({
  result: { method, warnings, doubtfulAmounts },
}: {
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation('recipeImport');
  const sentences = [
    t(`draft.methods.${method}`),
    ...warnings.map((warning) => t(`draft.warnings.${warning}`)),
  ];
  return (
    <>
      <Notice tone={warnings.length > 0 ? 'warning' : 'info'} message={sentences.join(' ')} />
      <DoubtfulAmounts amounts={doubtfulAmounts} />
    </>
  );
}
