CREATE TABLE "diary_settings" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"day_start_hour" integer NOT NULL,
	"home_cards" jsonb NOT NULL,
	"fasting_hours" integer NOT NULL,
	"fast_started_at" timestamp (3) with time zone,
	"dismissed_welcome_date" date,
	"dismissed_recap_date" date,
	CONSTRAINT "diary_settings_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "day_start_hour_range" CHECK ("diary_settings"."day_start_hour" between 0 and 6),
	CONSTRAINT "fasting_hours_range" CHECK ("diary_settings"."fasting_hours" between 12 and 20)
);
--> statement-breakpoint
CREATE TABLE "saved_meals" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"meal" text NOT NULL,
	"items" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_meals_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "meal_values" CHECK ("saved_meals"."meal" in ('breakfast', 'lunch', 'dinner', 'snack'))
);
--> statement-breakpoint
ALTER TABLE "diary_entries" ADD COLUMN "time" text;--> statement-breakpoint
ALTER TABLE "diary_settings" ADD CONSTRAINT "diary_settings_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_settings" ADD CONSTRAINT "diary_settings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_meals" ADD CONSTRAINT "saved_meals_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_meals" ADD CONSTRAINT "saved_meals_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "diary_settings_scope_id_version_index" ON "diary_settings" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "diary_settings_author_id_index" ON "diary_settings" USING btree ("author_id") WHERE "diary_settings"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "diary_settings_tombstones_index" ON "diary_settings" USING btree (("timestamps" ->> 'deleted')) WHERE "diary_settings"."deleted";--> statement-breakpoint
CREATE INDEX "saved_meals_scope_id_version_index" ON "saved_meals" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "saved_meals_author_id_index" ON "saved_meals" USING btree ("author_id") WHERE "saved_meals"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "saved_meals_tombstones_index" ON "saved_meals" USING btree (("timestamps" ->> 'deleted')) WHERE "saved_meals"."deleted";