CREATE TABLE "eaters" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"user_id" uuid,
	"appetite" jsonb NOT NULL,
	"weekday_meals" jsonb NOT NULL,
	"weekend_meals" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "eaters_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "pantry_items" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"product" jsonb NOT NULL,
	"grams" double precision,
	"added_date" date NOT NULL,
	"use_by_date" date,
	"origin_key" text,
	"leftover" jsonb,
	CONSTRAINT "pantry_items_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "grams_range" CHECK ("pantry_items"."grams" between 0 and 10000000000)
);
--> statement-breakpoint
CREATE TABLE "served_meals" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"meal" text NOT NULL,
	"recipe" jsonb NOT NULL,
	"side" jsonb,
	"plates" jsonb NOT NULL,
	CONSTRAINT "served_meals_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "meal_values" CHECK ("served_meals"."meal" in ('breakfast', 'lunch', 'dinner', 'snack'))
);
--> statement-breakpoint
ALTER TABLE "food_preferences" DROP CONSTRAINT "kind_values";--> statement-breakpoint
ALTER TABLE "food_preferences" ADD COLUMN "eater_id" uuid;--> statement-breakpoint
ALTER TABLE "household_settings" ADD COLUMN "weekend_meals" jsonb;--> statement-breakpoint
ALTER TABLE "household_settings" ADD COLUMN "is_batch_cooking" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "household_settings" ADD COLUMN "day_minutes" jsonb;--> statement-breakpoint
ALTER TABLE "household_settings" ADD COLUMN "is_budget_preferred" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "eaters" ADD CONSTRAINT "eaters_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "eaters" ADD CONSTRAINT "eaters_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pantry_items" ADD CONSTRAINT "pantry_items_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pantry_items" ADD CONSTRAINT "pantry_items_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "served_meals" ADD CONSTRAINT "served_meals_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "served_meals" ADD CONSTRAINT "served_meals_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "eaters_scope_id_version_index" ON "eaters" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "eaters_author_id_index" ON "eaters" USING btree ("author_id") WHERE "eaters"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "eaters_tombstones_index" ON "eaters" USING btree (("timestamps" ->> 'deleted')) WHERE "eaters"."deleted";--> statement-breakpoint
CREATE INDEX "pantry_items_scope_id_version_index" ON "pantry_items" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "pantry_items_author_id_index" ON "pantry_items" USING btree ("author_id") WHERE "pantry_items"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "pantry_items_tombstones_index" ON "pantry_items" USING btree (("timestamps" ->> 'deleted')) WHERE "pantry_items"."deleted";--> statement-breakpoint
CREATE INDEX "served_meals_scope_id_version_index" ON "served_meals" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "served_meals_author_id_index" ON "served_meals" USING btree ("author_id") WHERE "served_meals"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "served_meals_tombstones_index" ON "served_meals" USING btree (("timestamps" ->> 'deleted')) WHERE "served_meals"."deleted";--> statement-breakpoint
ALTER TABLE "food_preferences" ADD CONSTRAINT "kind_values" CHECK ("food_preferences"."kind" in ('avoid', 'like', 'dislike'));