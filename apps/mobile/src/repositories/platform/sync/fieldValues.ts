import { CodedError, formatValidationError } from '@tarelka/core/platform/api/errors';
import type { SyncRegistry, TableName } from '@tarelka/core/platform/sync/registry';
import { keepUnknownKeys } from '@tarelka/core/platform/sync/unknownKeys';

type Values = Record<string, unknown>;

/**
 * Validates a write. For a stored record only the written fields are checked, because the others
 * may hold values of a newer version, and each keeps the keys that this version does not know.
 */
export function parseWrittenFields(
  registry: SyncRegistry,
  table: TableName,
  values: Values,
  storedValues: Values | undefined,
): Values {
  const parsedValues: Values = {};
  for (const [field, schema] of Object.entries(registry.tables[table].storedSchema.shape)) {
    if (storedValues && !(field in values)) continue;
    const { data, error } = schema.safeParse(values[field]);
    if (error)
      throw new CodedError('invalid_record', `${table}.${field}: ${formatValidationError(error)}`);
    parsedValues[field] = keepUnknownKeys(schema, storedValues?.[field], data);
  }
  return parsedValues;
}
