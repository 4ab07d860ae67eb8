/** `previous_fields` holds the values that an import replaced, and is null for an added record. */
export const replacedRecordsMigration =
  'ALTER TABLE imported_records ADD COLUMN previous_fields TEXT';
