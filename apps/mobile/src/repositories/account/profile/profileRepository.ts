import type { Profile } from '@tarelka/core/account/profile/profile';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

export async function findProfile(reader: RecordReader): Promise<Profile | null> {
  const [profile] = await reader.listRecords('profiles');
  return profile ?? null;
}

export async function patchProfile(writer: RecordWriter, patch: Partial<Profile>): Promise<void> {
  const [profile] = await writer.listRecords('profiles');
  if (!profile) throw new Error('patchProfile requires a stored profile');
  await writer.updateRecord('profiles', profile.id, patch);
}
