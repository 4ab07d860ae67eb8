import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportKind } from '../../../hooks/cooking/recipeImport/useImportForm';
import { translateErrorCode } from '../../../i18n/translateError';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import type { PressHandler } from '../../ui/Touchable';

const TRANSIENT_ERROR_CODES = [
  'offline',
  'server_unavailable',
  'import_busy',
  'ai_unavailable',
  'unexpected',
];

interface ImportFailureProps {
  error: unknown;
  kind: ImportKind;
  onRetry: PressHandler;
  onPasteText?: PressHandler;
}

export function ImportFailure({
  error,
  kind,
  onRetry,
  onPasteText,
}: ImportFailureProps): ReactElement {
  const { t } = useTranslation(['recipeImport', 'common']);
  const code = getErrorCode(error);
  return (
    <Notice
      tone="error"
      message={code === 'recipe_not_found' ? t(`${kind}.notFound`) : translateErrorCode(code)}
    >
      <Row justify="flex-end" gap="xs" isWrapping>
        {TRANSIENT_ERROR_CODES.includes(code) ? (
          <Button variant="text" label={t('common:actions.retry')} onPress={onRetry} />
        ) : (
          onPasteText && <Button variant="text" label={t('pasteText')} onPress={onPasteText} />
        )}
        <Button
          variant="text"
          label={t('writeManually')}
          onPress={() => router.push('/recipes/new')}
        />
      </Row>
    </Notice>
  );
}
