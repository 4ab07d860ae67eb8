CREATE TABLE "scopes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"table_versions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "kind_values" CHECK ("scopes"."kind" in ('user', 'household'))
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"role" text DEFAULT 'user' NOT NULL,
	"household_id" uuid NOT NULL,
	"household_joined_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"premium_until" timestamp (3) with time zone,
	"terms_accepted" boolean DEFAULT false NOT NULL,
	"ai_consent" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "role_values" CHECK ("users"."role" in ('user', 'moderator'))
);
--> statement-breakpoint
CREATE TABLE "ai_calls" (
	"user_id" uuid NOT NULL,
	"request_hash" text NOT NULL,
	"date" date NOT NULL,
	"time_zone" text NOT NULL,
	"is_premium" boolean NOT NULL,
	"result" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ai_calls_user_id_request_hash_pk" PRIMARY KEY("user_id","request_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_items" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	"suggestion" jsonb NOT NULL,
	"done" boolean NOT NULL,
	CONSTRAINT "coach_items_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "custom_foods" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"name" jsonb NOT NULL,
	"barcode" text,
	"nutrition" jsonb NOT NULL,
	CONSTRAINT "custom_foods_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "diary_entries" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"meal" text NOT NULL,
	"name" jsonb NOT NULL,
	"food_id" text,
	"content" jsonb NOT NULL,
	"input_method" text NOT NULL,
	"is_estimate" boolean NOT NULL,
	"photo_media_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "diary_entries_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "meal_values" CHECK ("diary_entries"."meal" in ('breakfast', 'lunch', 'dinner', 'snack')),
	CONSTRAINT "input_method_values" CHECK ("diary_entries"."input_method" in ('search', 'quickAdd', 'photo', 'barcode', 'text', 'voice', 'recipe', 'import'))
);
--> statement-breakpoint
CREATE TABLE "favorite_foods" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"food" jsonb NOT NULL,
	CONSTRAINT "favorite_foods_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "water_logs" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"ml" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "water_logs_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "ml_range" CHECK ("water_logs"."ml" between 1 and 5000)
);
--> statement-breakpoint
CREATE TABLE "food_preferences" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"kind" text NOT NULL,
	"term" jsonb NOT NULL,
	CONSTRAINT "food_preferences_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "kind_values" CHECK ("food_preferences"."kind" in ('avoid', 'like'))
);
--> statement-breakpoint
CREATE TABLE "household_invites" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"inviter_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "household_settings" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"people" integer NOT NULL,
	"max_minutes" integer NOT NULL,
	"meals" jsonb NOT NULL,
	"has_leftovers" boolean NOT NULL,
	CONSTRAINT "household_settings_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "people_range" CHECK ("household_settings"."people" between 1 and 12),
	CONSTRAINT "max_minutes_range" CHECK ("household_settings"."max_minutes" between 10 and 180)
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"mime_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"unreferenced_since" timestamp (3) with time zone,
	CONSTRAINT "kind_values" CHECK ("media"."kind" in ('image', 'pdf', 'video'))
);
--> statement-breakpoint
CREATE TABLE "media_references" (
	"subject_type" text NOT NULL,
	"subject_id" text NOT NULL,
	"media_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"scope_id" uuid,
	"is_active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "media_references_subject_type_subject_id_media_id_pk" PRIMARY KEY("subject_type","subject_id","media_id")
);
--> statement-breakpoint
CREATE TABLE "plan_generations" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "plan_generations_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "plan_slots" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"meal" text NOT NULL,
	"dish" jsonb NOT NULL,
	"replacement" jsonb,
	"servings" integer,
	"is_locked" boolean NOT NULL,
	CONSTRAINT "plan_slots_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "meal_values" CHECK ("plan_slots"."meal" in ('breakfast', 'lunch', 'dinner', 'snack')),
	CONSTRAINT "servings_range" CHECK ("plan_slots"."servings" between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "plan_weeks" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"week_start" date NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "plan_weeks_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "status_values" CHECK ("plan_weeks"."status" in ('draft', 'active', 'archived'))
);
--> statement-breakpoint
CREATE TABLE "eligible_entries" (
	"user_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"min_date" date NOT NULL,
	"max_date" date NOT NULL,
	"date" date,
	"meal" text NOT NULL,
	"kcal" numeric NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "eligible_entries_entry_id_user_id_pk" PRIMARY KEY("entry_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "points_credits" (
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"ref_id" text NOT NULL,
	"points" integer NOT NULL,
	"date" date,
	"time_zone" text,
	CONSTRAINT "points_credits_ref_id_reason_user_id_pk" PRIMARY KEY("ref_id","reason","user_id"),
	CONSTRAINT "reason_values" CHECK ("points_credits"."reason" in ('meal', 'dayLogged', 'recipe', 'challenge'))
);
--> statement-breakpoint
CREATE TABLE "points_transactions" (
	"user_id" uuid NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "points_transactions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"ref_id" text NOT NULL,
	"date" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "points_transactions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "reason_values" CHECK ("points_transactions"."reason" in ('meal', 'dayLogged', 'recipe', 'challenge', 'redeem'))
);
--> statement-breakpoint
CREATE TABLE "premium_grants" (
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	"ref_id" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"months" integer,
	"ends_at" timestamp (3) with time zone,
	"purchase_id" text,
	CONSTRAINT "premium_grants_ref_id_source_user_id_pk" PRIMARY KEY("ref_id","source","user_id"),
	CONSTRAINT "source_values" CHECK ("premium_grants"."source" in ('store', 'gift', 'points', 'prize')),
	CONSTRAINT "one_duration" CHECK (num_nonnulls("premium_grants"."months", "premium_grants"."ends_at") = 1)
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" text PRIMARY KEY NOT NULL,
	"barcode" text,
	"dataset" text,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"name_en" text,
	"name_ru" text,
	"brand" text,
	"kcal" real NOT NULL,
	"protein" real,
	"fat" real,
	"carbs" real,
	"sugar" real,
	"fiber" real,
	"is_liquid" boolean NOT NULL,
	"units" jsonb NOT NULL,
	"scan_count" integer NOT NULL,
	"search_text" text NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (strip(to_tsvector('simple', search_text) || to_tsvector('russian', search_text))) STORED,
	CONSTRAINT "dataset_values" CHECK ("products"."dataset" in ('openFoodFacts', 'usda')),
	CONSTRAINT "kcal_range" CHECK ("products"."kcal" between 0 and 902)
);
--> statement-breakpoint
CREATE TABLE "dated_targets" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"targets" jsonb NOT NULL,
	CONSTRAINT "dated_targets_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"sex" text NOT NULL,
	"birth_year" integer NOT NULL,
	"height_cm" double precision NOT NULL,
	"weight_kg" double precision NOT NULL,
	"activity" double precision NOT NULL,
	"goal" text NOT NULL,
	"language" text NOT NULL,
	"unit_system" text NOT NULL,
	CONSTRAINT "profiles_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "sex_values" CHECK ("profiles"."sex" in ('female', 'male')),
	CONSTRAINT "activity_values" CHECK ("profiles"."activity" in (1.2, 1.375, 1.55, 1.725, 1.9)),
	CONSTRAINT "goal_values" CHECK ("profiles"."goal" in ('lose', 'maintain', 'gain')),
	CONSTRAINT "language_values" CHECK ("profiles"."language" in ('en', 'ru')),
	CONSTRAINT "unit_system_values" CHECK ("profiles"."unit_system" in ('metric', 'imperial')),
	CONSTRAINT "height_cm_range" CHECK ("profiles"."height_cm" between 100 and 250),
	CONSTRAINT "weight_kg_range" CHECK ("profiles"."weight_kg" between 25 and 400)
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"is_accepted" boolean NOT NULL,
	CONSTRAINT "check_ins_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "weights" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"weight_kg" double precision NOT NULL,
	CONSTRAINT "weights_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "weight_kg_range" CHECK ("weights"."weight_kg" between 25 and 400)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"request_times" timestamp (3) with time zone[] NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recipe_links" (
	"code" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"recipe_id" text NOT NULL,
	"language" text NOT NULL,
	CONSTRAINT "recipe_links_user_id_recipe_id_unique" UNIQUE("user_id","recipe_id"),
	CONSTRAINT "language_values" CHECK ("recipe_links"."language" in ('en', 'ru'))
);
--> statement-breakpoint
CREATE TABLE "recipes" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"title" text NOT NULL,
	"language" text NOT NULL,
	"servings" integer NOT NULL,
	"minutes" integer,
	"meals" jsonb NOT NULL,
	"ingredients" jsonb NOT NULL,
	"steps" jsonb NOT NULL,
	"tags" jsonb NOT NULL,
	"cooked_grams" double precision,
	"illustration" text,
	"photo_media_ids" jsonb NOT NULL,
	"video_media_id" uuid,
	"source_url" text,
	"visibility" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recipes_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "language_values" CHECK ("recipes"."language" in ('en', 'ru')),
	CONSTRAINT "visibility_values" CHECK ("recipes"."visibility" in ('private', 'public')),
	CONSTRAINT "servings_range" CHECK ("recipes"."servings" between 1 and 200),
	CONSTRAINT "minutes_range" CHECK ("recipes"."minutes" between 1 and 20160)
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"kind" text NOT NULL,
	"meal" text NOT NULL,
	"text" text NOT NULL,
	"time" text NOT NULL,
	"days" jsonb NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "reminders_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "kind_values" CHECK ("reminders"."kind" in ('meal', 'water', 'workout', 'weighIn', 'custom')),
	CONSTRAINT "meal_values" CHECK ("reminders"."meal" in ('breakfast', 'lunch', 'dinner', 'snack'))
);
--> statement-breakpoint
CREATE TABLE "user_badges" (
	"user_id" uuid NOT NULL,
	"badge_id" text NOT NULL,
	"is_shown" boolean DEFAULT false NOT NULL,
	CONSTRAINT "user_badges_user_id_badge_id_pk" PRIMARY KEY("user_id","badge_id")
);
--> statement-breakpoint
CREATE TABLE "shopping_marks" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"source_id" uuid NOT NULL,
	"product" jsonb NOT NULL,
	"measure" text,
	"bought_quantity" double precision NOT NULL,
	"dismissed_quantity" double precision NOT NULL,
	"override" jsonb,
	CONSTRAINT "shopping_marks_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "bought_quantity_range" CHECK ("shopping_marks"."bought_quantity" between 0 and 10000000000),
	CONSTRAINT "dismissed_quantity_range" CHECK ("shopping_marks"."dismissed_quantity" between 0 and 10000000000)
);
--> statement-breakpoint
CREATE TABLE "shopping_products" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"product" jsonb NOT NULL,
	"is_staple" boolean,
	"aisle" text,
	CONSTRAINT "shopping_products_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "aisle_values" CHECK ("shopping_products"."aisle" in ('produce', 'bakery', 'meat', 'seafood', 'dairy', 'grains', 'canned', 'condiments', 'baking', 'spices', 'snacks', 'frozen', 'drinks', 'other'))
);
--> statement-breakpoint
CREATE TABLE "shopping_sources" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"content" jsonb NOT NULL,
	CONSTRAINT "shopping_sources_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "capped_timestamps" (
	"user_id" uuid NOT NULL,
	"node_id" text NOT NULL,
	"original" text NOT NULL,
	"capped" text NOT NULL,
	CONSTRAINT "capped_timestamps_user_id_node_id_original_pk" PRIMARY KEY("user_id","node_id","original")
);
--> statement-breakpoint
CREATE TABLE "snapshot_restores" (
	"restored_at" timestamp (3) with time zone PRIMARY KEY DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"type" text NOT NULL,
	"title" jsonb,
	"start" timestamp (3) with time zone NOT NULL,
	"minutes" integer NOT NULL,
	"kcal" integer,
	"feeling" integer,
	"workout_id" text,
	CONSTRAINT "activities_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "type_values" CHECK ("activities"."type" in ('walking', 'briskWalking', 'jogging', 'running', 'cycling', 'swimming', 'strength', 'cardio', 'yoga', 'stretching', 'other')),
	CONSTRAINT "feeling_values" CHECK ("activities"."feeling" in (1, 2, 3, 4, 5)),
	CONSTRAINT "minutes_range" CHECK ("activities"."minutes" between 1 and 1440),
	CONSTRAINT "kcal_range" CHECK ("activities"."kcal" between 0 and 20000)
);
--> statement-breakpoint
CREATE TABLE "custom_workouts" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"title" jsonb NOT NULL,
	"category" text NOT NULL,
	"level" text NOT NULL,
	"rest_seconds" integer NOT NULL,
	"exercises" jsonb NOT NULL,
	"video_media_ids" jsonb NOT NULL,
	CONSTRAINT "custom_workouts_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "category_values" CHECK ("custom_workouts"."category" in ('strength', 'cardio', 'mobility', 'recovery')),
	CONSTRAINT "level_values" CHECK ("custom_workouts"."level" in ('beginner', 'intermediate', 'advanced')),
	CONSTRAINT "rest_seconds_range" CHECK ("custom_workouts"."rest_seconds" between 0 and 600)
);
--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_id_scopes_id_fk" FOREIGN KEY ("id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_household_id_scopes_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."scopes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_calls" ADD CONSTRAINT "ai_calls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_items" ADD CONSTRAINT "coach_items_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_items" ADD CONSTRAINT "coach_items_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD CONSTRAINT "custom_foods_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD CONSTRAINT "custom_foods_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorite_foods" ADD CONSTRAINT "favorite_foods_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorite_foods" ADD CONSTRAINT "favorite_foods_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_logs" ADD CONSTRAINT "water_logs_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_logs" ADD CONSTRAINT "water_logs_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_preferences" ADD CONSTRAINT "food_preferences_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_preferences" ADD CONSTRAINT "food_preferences_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_invites" ADD CONSTRAINT "household_invites_household_id_scopes_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_invites" ADD CONSTRAINT "household_invites_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_settings" ADD CONSTRAINT "household_settings_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_settings" ADD CONSTRAINT "household_settings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_references" ADD CONSTRAINT "media_references_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_references" ADD CONSTRAINT "media_references_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_generations" ADD CONSTRAINT "plan_generations_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_generations" ADD CONSTRAINT "plan_generations_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_slots" ADD CONSTRAINT "plan_slots_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_slots" ADD CONSTRAINT "plan_slots_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_weeks" ADD CONSTRAINT "plan_weeks_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_weeks" ADD CONSTRAINT "plan_weeks_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "eligible_entries" ADD CONSTRAINT "eligible_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_credits" ADD CONSTRAINT "points_credits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_transactions" ADD CONSTRAINT "points_transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "premium_grants" ADD CONSTRAINT "premium_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dated_targets" ADD CONSTRAINT "dated_targets_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dated_targets" ADD CONSTRAINT "dated_targets_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weights" ADD CONSTRAINT "weights_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weights" ADD CONSTRAINT "weights_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_links" ADD CONSTRAINT "recipe_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_marks" ADD CONSTRAINT "shopping_marks_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_marks" ADD CONSTRAINT "shopping_marks_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_products" ADD CONSTRAINT "shopping_products_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_products" ADD CONSTRAINT "shopping_products_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_sources" ADD CONSTRAINT "shopping_sources_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_sources" ADD CONSTRAINT "shopping_sources_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "capped_timestamps" ADD CONSTRAINT "capped_timestamps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_workouts" ADD CONSTRAINT "custom_workouts_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_workouts" ADD CONSTRAINT "custom_workouts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_household_id_index" ON "users" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "ai_calls_user_id_date_index" ON "ai_calls" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "coach_items_scope_id_version_index" ON "coach_items" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "coach_items_author_id_index" ON "coach_items" USING btree ("author_id") WHERE "coach_items"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "coach_items_scope_id_date_index" ON "coach_items" USING btree ("scope_id","date");--> statement-breakpoint
CREATE INDEX "custom_foods_scope_id_version_index" ON "custom_foods" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "custom_foods_author_id_index" ON "custom_foods" USING btree ("author_id") WHERE "custom_foods"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "diary_entries_scope_id_version_index" ON "diary_entries" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "diary_entries_author_id_index" ON "diary_entries" USING btree ("author_id") WHERE "diary_entries"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "diary_entries_scope_id_date_index" ON "diary_entries" USING btree ("scope_id","date");--> statement-breakpoint
CREATE INDEX "favorite_foods_scope_id_version_index" ON "favorite_foods" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "favorite_foods_author_id_index" ON "favorite_foods" USING btree ("author_id") WHERE "favorite_foods"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "water_logs_scope_id_version_index" ON "water_logs" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "water_logs_author_id_index" ON "water_logs" USING btree ("author_id") WHERE "water_logs"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "water_logs_scope_id_date_index" ON "water_logs" USING btree ("scope_id","date");--> statement-breakpoint
CREATE INDEX "food_preferences_scope_id_version_index" ON "food_preferences" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "food_preferences_author_id_index" ON "food_preferences" USING btree ("author_id") WHERE "food_preferences"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "household_invites_household_id_index" ON "household_invites" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "household_invites_inviter_id_index" ON "household_invites" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "household_settings_scope_id_version_index" ON "household_settings" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "household_settings_author_id_index" ON "household_settings" USING btree ("author_id") WHERE "household_settings"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_references_owner_id_media_id_index" ON "media_references" USING btree ("owner_id","media_id");--> statement-breakpoint
CREATE INDEX "media_references_scope_id_index" ON "media_references" USING btree ("scope_id");--> statement-breakpoint
CREATE INDEX "plan_generations_scope_id_version_index" ON "plan_generations" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "plan_generations_author_id_index" ON "plan_generations" USING btree ("author_id") WHERE "plan_generations"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "plan_slots_scope_id_version_index" ON "plan_slots" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "plan_slots_author_id_index" ON "plan_slots" USING btree ("author_id") WHERE "plan_slots"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "plan_weeks_scope_id_version_index" ON "plan_weeks" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "plan_weeks_author_id_index" ON "plan_weeks" USING btree ("author_id") WHERE "plan_weeks"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "eligible_entries_user_id_date_index" ON "eligible_entries" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "points_credits_user_id_date_index" ON "points_credits" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "premium_grants_user_id_index" ON "premium_grants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "products_name_index" ON "products" USING btree ("search_text" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "products_word_index" ON "products" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "products_popular_word_index" ON "products" USING gin ("search_vector") WHERE scan_count >= 10;--> statement-breakpoint
CREATE INDEX "products_sample_word_index" ON "products" USING gin ("search_vector") WHERE right(id, 2) < '05';--> statement-breakpoint
CREATE INDEX "dated_targets_scope_id_version_index" ON "dated_targets" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "dated_targets_author_id_index" ON "dated_targets" USING btree ("author_id") WHERE "dated_targets"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "dated_targets_scope_id_date_index" ON "dated_targets" USING btree ("scope_id","date");--> statement-breakpoint
CREATE INDEX "profiles_scope_id_version_index" ON "profiles" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "profiles_author_id_index" ON "profiles" USING btree ("author_id") WHERE "profiles"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "check_ins_scope_id_version_index" ON "check_ins" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "check_ins_author_id_index" ON "check_ins" USING btree ("author_id") WHERE "check_ins"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "weights_scope_id_version_index" ON "weights" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "weights_author_id_index" ON "weights" USING btree ("author_id") WHERE "weights"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "weights_scope_id_date_index" ON "weights" USING btree ("scope_id","date");--> statement-breakpoint
CREATE INDEX "recipes_scope_id_version_index" ON "recipes" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "recipes_author_id_index" ON "recipes" USING btree ("author_id") WHERE "recipes"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "reminders_scope_id_version_index" ON "reminders" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "reminders_author_id_index" ON "reminders" USING btree ("author_id") WHERE "reminders"."author_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "user_badges_user_id_index" ON "user_badges" USING btree ("user_id") WHERE "user_badges"."is_shown";--> statement-breakpoint
CREATE INDEX "shopping_marks_scope_id_version_index" ON "shopping_marks" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "shopping_marks_author_id_index" ON "shopping_marks" USING btree ("author_id") WHERE "shopping_marks"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "shopping_products_scope_id_version_index" ON "shopping_products" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "shopping_products_author_id_index" ON "shopping_products" USING btree ("author_id") WHERE "shopping_products"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "shopping_sources_scope_id_version_index" ON "shopping_sources" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "shopping_sources_author_id_index" ON "shopping_sources" USING btree ("author_id") WHERE "shopping_sources"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "activities_scope_id_version_index" ON "activities" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "activities_author_id_index" ON "activities" USING btree ("author_id") WHERE "activities"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "activities_scope_id_date_index" ON "activities" USING btree ("scope_id","date");--> statement-breakpoint
CREATE INDEX "custom_workouts_scope_id_version_index" ON "custom_workouts" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "custom_workouts_author_id_index" ON "custom_workouts" USING btree ("author_id") WHERE "custom_workouts"."author_id" is not null;