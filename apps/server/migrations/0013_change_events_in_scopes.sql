DROP TABLE "change_events" CASCADE;--> statement-breakpoint
ALTER TABLE "scopes" ADD COLUMN "change_events" jsonb;