CREATE TABLE "change_events" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"events" json NOT NULL,
	CONSTRAINT "change_events_user_id_version_pk" PRIMARY KEY("user_id","version")
);
--> statement-breakpoint
CREATE TABLE "erased_records" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"table_name" text NOT NULL,
	CONSTRAINT "erased_records_id_scope_id_table_name_pk" PRIMARY KEY("id","scope_id","table_name")
);
--> statement-breakpoint
ALTER TABLE "scopes" ADD COLUMN "record_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "scopes" ADD COLUMN "byte_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "scopes" ADD COLUMN "push_cost" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "scopes" ADD COLUMN "push_hour" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "change_events" ADD CONSTRAINT "change_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "erased_records" ADD CONSTRAINT "erased_records_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "erased_records" ADD CONSTRAINT "erased_records_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "erased_records_scope_id_table_name_version_index" ON "erased_records" USING btree ("scope_id","table_name","version");--> statement-breakpoint
CREATE INDEX "erased_records_author_id_index" ON "erased_records" USING btree ("author_id") WHERE "erased_records"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "profiles_tombstones_index" ON "profiles" USING btree (("timestamps" ->> 'deleted')) WHERE "profiles"."deleted";--> statement-breakpoint
CREATE INDEX "food_preferences_tombstones_index" ON "food_preferences" USING btree (("timestamps" ->> 'deleted')) WHERE "food_preferences"."deleted";--> statement-breakpoint
CREATE INDEX "household_settings_tombstones_index" ON "household_settings" USING btree (("timestamps" ->> 'deleted')) WHERE "household_settings"."deleted";--> statement-breakpoint
CREATE INDEX "plan_generations_tombstones_index" ON "plan_generations" USING btree (("timestamps" ->> 'deleted')) WHERE "plan_generations"."deleted";--> statement-breakpoint
CREATE INDEX "plan_slots_tombstones_index" ON "plan_slots" USING btree (("timestamps" ->> 'deleted')) WHERE "plan_slots"."deleted";--> statement-breakpoint
CREATE INDEX "plan_weeks_tombstones_index" ON "plan_weeks" USING btree (("timestamps" ->> 'deleted')) WHERE "plan_weeks"."deleted";--> statement-breakpoint
CREATE INDEX "recipes_tombstones_index" ON "recipes" USING btree (("timestamps" ->> 'deleted')) WHERE "recipes"."deleted";--> statement-breakpoint
CREATE INDEX "shopping_marks_tombstones_index" ON "shopping_marks" USING btree (("timestamps" ->> 'deleted')) WHERE "shopping_marks"."deleted";--> statement-breakpoint
CREATE INDEX "shopping_products_tombstones_index" ON "shopping_products" USING btree (("timestamps" ->> 'deleted')) WHERE "shopping_products"."deleted";--> statement-breakpoint
CREATE INDEX "shopping_sources_tombstones_index" ON "shopping_sources" USING btree (("timestamps" ->> 'deleted')) WHERE "shopping_sources"."deleted";--> statement-breakpoint
CREATE INDEX "phrase_corrections_tombstones_index" ON "phrase_corrections" USING btree (("timestamps" ->> 'deleted')) WHERE "phrase_corrections"."deleted";--> statement-breakpoint
CREATE INDEX "diary_entries_tombstones_index" ON "diary_entries" USING btree (("timestamps" ->> 'deleted')) WHERE "diary_entries"."deleted";--> statement-breakpoint
CREATE INDEX "water_logs_tombstones_index" ON "water_logs" USING btree (("timestamps" ->> 'deleted')) WHERE "water_logs"."deleted";--> statement-breakpoint
CREATE INDEX "check_ins_tombstones_index" ON "check_ins" USING btree (("timestamps" ->> 'deleted')) WHERE "check_ins"."deleted";--> statement-breakpoint
CREATE INDEX "weights_tombstones_index" ON "weights" USING btree (("timestamps" ->> 'deleted')) WHERE "weights"."deleted";--> statement-breakpoint
CREATE INDEX "dated_targets_tombstones_index" ON "dated_targets" USING btree (("timestamps" ->> 'deleted')) WHERE "dated_targets"."deleted";--> statement-breakpoint
CREATE INDEX "target_changes_tombstones_index" ON "target_changes" USING btree (("timestamps" ->> 'deleted')) WHERE "target_changes"."deleted";--> statement-breakpoint
CREATE INDEX "tracked_nutrients_tombstones_index" ON "tracked_nutrients" USING btree (("timestamps" ->> 'deleted')) WHERE "tracked_nutrients"."deleted";--> statement-breakpoint
CREATE INDEX "custom_foods_tombstones_index" ON "custom_foods" USING btree (("timestamps" ->> 'deleted')) WHERE "custom_foods"."deleted";--> statement-breakpoint
CREATE INDEX "favorite_foods_tombstones_index" ON "favorite_foods" USING btree (("timestamps" ->> 'deleted')) WHERE "favorite_foods"."deleted";--> statement-breakpoint
CREATE INDEX "coach_items_tombstones_index" ON "coach_items" USING btree (("timestamps" ->> 'deleted')) WHERE "coach_items"."deleted";--> statement-breakpoint
CREATE INDEX "reminders_tombstones_index" ON "reminders" USING btree (("timestamps" ->> 'deleted')) WHERE "reminders"."deleted";--> statement-breakpoint
CREATE INDEX "activities_tombstones_index" ON "activities" USING btree (("timestamps" ->> 'deleted')) WHERE "activities"."deleted";--> statement-breakpoint
CREATE INDEX "custom_workouts_tombstones_index" ON "custom_workouts" USING btree (("timestamps" ->> 'deleted')) WHERE "custom_workouts"."deleted";--> statement-breakpoint
DO $$
DECLARE synced_table text;
BEGIN
  FOR synced_table IN SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'deleted' LOOP
    EXECUTE format($sql$
      UPDATE scopes SET record_count = record_count + usage.records, byte_count = byte_count + usage.bytes
      FROM (
        SELECT scope_id, count(*) AS records,
          sum(octet_length((to_jsonb(stored) - '{scope_id,id,author_id,version,timestamps}'::text[])::text)) AS bytes
        FROM %I stored WHERE NOT deleted GROUP BY scope_id
      ) usage
      WHERE scopes.id = usage.scope_id $sql$, synced_table);
  END LOOP;
END $$;
