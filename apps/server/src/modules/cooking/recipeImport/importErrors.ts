import { ApiError } from '@tarelka/core/platform/api/errors';

const STATUS_BY_CODE = {
  link_invalid: 400,
  link_unreachable: 422,
  link_private: 422,
  link_bot_check: 422,
  link_too_large: 422,
  recipe_not_found: 422,
  pdf_unreadable: 422,
  pdf_encrypted: 422,
  import_too_complex: 422,
  import_busy: 503,
};

export type ImportErrorCode = keyof typeof STATUS_BY_CODE;

export function createImportError(code: ImportErrorCode, message: string): ApiError {
  return new ApiError(STATUS_BY_CODE[code], code, message);
}
