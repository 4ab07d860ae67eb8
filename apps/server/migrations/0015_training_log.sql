ALTER TABLE "activities" ADD COLUMN "body_weight_kg" double precision;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "distance_meters" double precision;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "average_heart_rate" integer;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "exercises" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "distance_meters_range" CHECK ("activities"."distance_meters" between 1 and 1000000);--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "average_heart_rate_range" CHECK ("activities"."average_heart_rate" between 30 and 240);