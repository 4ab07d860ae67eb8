SELECT graphile_worker.add_job('deleteAccountFiles', json_build_object('ownerId', "owner_id")) FROM "scheduled_file_deletions";--> statement-breakpoint
DROP TABLE "scheduled_file_deletions" CASCADE;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "key_suffix" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX "ai_calls_created_at_index" ON "ai_calls" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "rate_limits_expires_at_index" ON "rate_limits" USING btree ("expires_at");