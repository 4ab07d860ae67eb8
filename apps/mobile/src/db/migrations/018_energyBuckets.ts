export const energyBucketsMigration = 'ALTER TABLE health_samples ADD COLUMN bucket_kcal TEXT';
