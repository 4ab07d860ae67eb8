import type { Profile } from '@tarelka/core/account/profile/profile';
import type { RecordReader } from '../../platform/sync/RecordReader';

export async function findProfile(reader: RecordReader): Promise<Profile | null> {
  const [profile] = await reader.listRecords('profiles');
  return profile ?? null;
}
