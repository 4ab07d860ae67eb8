import { z } from 'zod';
import { parseSettings, type Environment } from '../../../settings';
import { createDiskMediaStore } from './diskMediaStore';
import type { MediaStore } from './MediaStore';

const diskSettingsSchema = z.object({
  MEDIA_DIRECTORY: z.string({ error: 'required unless S3_BUCKET is set' }),
});

const s3SettingsSchema = z
  .object({
    S3_BUCKET: z.string(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
  })
  .refine((settings) => !settings.S3_ACCESS_KEY_ID === !settings.S3_SECRET_ACCESS_KEY, {
    path: ['S3_SECRET_ACCESS_KEY'],
    error: 'must be set together with S3_ACCESS_KEY_ID',
  });

export interface MediaServices {
  mediaStore: MediaStore;
}

export async function createMediaServices(environment: Environment): Promise<MediaServices> {
  if (!environment.S3_BUCKET) {
    const { MEDIA_DIRECTORY } = parseSettings(diskSettingsSchema, environment);
    return { mediaStore: createDiskMediaStore(MEDIA_DIRECTORY) };
  }
  const settings = parseSettings(s3SettingsSchema, environment);
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  const { createS3MediaStore } = await import('./s3MediaStore');
  return {
    mediaStore: createS3MediaStore({
      bucket: settings.S3_BUCKET,
      region: settings.S3_REGION,
      endpoint: settings.S3_ENDPOINT,
      credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
    }),
  };
}
