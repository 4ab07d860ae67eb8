import type { ImportResult } from '@tarelka/core/cooking/recipeImport/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';

/** Says how the draft was read and what it lacks. */
export function DraftNotice({
  result: { method, warnings },
}: {
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation('recipeImport');
  const sentences = [
    t(`draft.methods.${method}`),
    ...warnings.map((warning) => t(`draft.warnings.${warning}`)),
  ];
  return <Notice tone={warnings.length > 0 ? 'warning' : 'info'} message={sentences.join(' ')} />;
}
