import type { RecordValues, TableName } from '@tarelka/core/platform/sync/registry';

/**
 * Each file in `sampleRecords/` exports `sampleRecords` of this type, with one valid record per
 * synced table of its subject. The sync tests run over all of them and fail on a missing table.
 */
export type SampleRecords = { [Table in TableName]?: RecordValues<Table> };
