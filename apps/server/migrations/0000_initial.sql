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
CREATE TABLE "store_purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"store" text NOT NULL,
	"plan" text NOT NULL,
	"is_renewing" boolean NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "store_values" CHECK ("store_purchases"."store" in ('google', 'apple'))
);
--> statement-breakpoint
CREATE TABLE "store_refunds" (
	"purchase_id" text NOT NULL,
	"payment_id" text NOT NULL,
	CONSTRAINT "store_refunds_purchase_id_payment_id_pk" PRIMARY KEY("purchase_id","payment_id")
);
--> statement-breakpoint
CREATE TABLE "challenge_participants" (
	"challenge_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "challenge_participants_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"end_date" date NOT NULL,
	"daily_values" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"next_value_date" date,
	"progress" integer DEFAULT 0 NOT NULL,
	"is_completed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "challenge_participants_challenge_id_user_id_pk" PRIMARY KEY("challenge_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"is_recurring" boolean DEFAULT false NOT NULL,
	"goal_type" text NOT NULL,
	"goal_value" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	CONSTRAINT "goal_type_values" CHECK ("challenges"."goal_type" in ('loggedDays', 'water', 'protein', 'steps', 'workouts', 'activeMinutes'))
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
CREATE TABLE "avatars" (
	"user_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	CONSTRAINT "avatars_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "comments_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"author_id" uuid,
	"body" text NOT NULL,
	"is_edited" boolean DEFAULT false NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"post_id" uuid NOT NULL,
	"addressee_id" uuid
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"post_id" uuid,
	"comment_id" uuid,
	"message_id" uuid,
	"is_unread" boolean DEFAULT true NOT NULL,
	CONSTRAINT "notifications_user_id_position_pk" PRIMARY KEY("user_id","position"),
	CONSTRAINT "kind_values" CHECK ("notifications"."kind" in ('like', 'encourage', 'comment', 'reply', 'messageReaction', 'prize'))
);
--> statement-breakpoint
CREATE TABLE "post_reactions" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "post_reactions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"reaction" text NOT NULL,
	CONSTRAINT "post_reactions_post_id_user_id_reaction_pk" PRIMARY KEY("post_id","user_id","reaction"),
	CONSTRAINT "reaction_values" CHECK ("post_reactions"."reaction" in ('like', 'encourage', 'save'))
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "posts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"author_id" uuid,
	"body" text NOT NULL,
	"is_edited" boolean DEFAULT false NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"type" text NOT NULL,
	"media_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"card" jsonb,
	"recipe" jsonb,
	"recipe_id" uuid,
	"like_count" integer DEFAULT 0 NOT NULL,
	"encourage_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "type_values" CHECK ("posts"."type" in ('text', 'photo', 'recipe', 'mealCard', 'progress'))
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "suspensions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "suspensions_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "user_blocks" (
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "user_blocks_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "user_blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "contest_entries" (
	"contest_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"post_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "contest_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "contest_entries_user_id_contest_id_pk" PRIMARY KEY("user_id","contest_id")
);
--> statement-breakpoint
CREATE TABLE "contest_votes" (
	"contest_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"post_id" uuid NOT NULL,
	CONSTRAINT "contest_votes_user_id_contest_id_pk" PRIMARY KEY("user_id","contest_id")
);
--> statement-breakpoint
CREATE TABLE "contests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"is_recurring" boolean DEFAULT false NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "contests_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"prize_month_count" integer NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"winner_post_id" uuid,
	CONSTRAINT "kind_values" CHECK ("contests"."kind" in ('recipeOfWeek', 'battle')),
	CONSTRAINT "prize_month_count_range" CHECK ("contests"."prize_month_count" between 1 and 12)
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
CREATE TABLE "gifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purchase_id" text NOT NULL,
	"sender_id" uuid,
	"months" integer NOT NULL,
	"code" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"redeemed_by" uuid,
	"redeemed_at" timestamp (3) with time zone,
	"is_refunded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "gifts_purchase_id_unique" UNIQUE("purchase_id"),
	CONSTRAINT "gifts_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "group_bans" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "group_bans_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "group_members_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_position" bigint NOT NULL,
	CONSTRAINT "group_members_user_id_group_id_pk" PRIMARY KEY("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "group_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"author_id" uuid,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "group_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"body" text NOT NULL,
	"attachment" jsonb,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "groups_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"icon_id" text NOT NULL,
	"is_public" boolean NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"search_text" text NOT NULL,
	"invite_code" text NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "groups_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "message_reactions" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reaction_id" text NOT NULL,
	CONSTRAINT "message_reactions_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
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
	"url_version" integer DEFAULT 0 NOT NULL,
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
CREATE TABLE "scheduled_file_deletions" (
	"owner_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"moderator_id" uuid,
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid,
	"affected_user_id" uuid,
	"excerpt" text DEFAULT '' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "audit_entries_position_pk" PRIMARY KEY("position"),
	CONSTRAINT "action_values" CHECK ("audit_entries"."action" in ('restore', 'remove', 'suspend', 'reinstate', 'create', 'delete', 'pickWinner')),
	CONSTRAINT "target_type_values" CHECK ("audit_entries"."target_type" in ('post', 'comment', 'message', 'group', 'user', 'challenge', 'contest'))
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reports_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid,
	"reported_text" text NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"is_open" boolean DEFAULT true NOT NULL,
	"is_repeated" boolean DEFAULT false NOT NULL,
	CONSTRAINT "reports_position_pk" PRIMARY KEY("position"),
	CONSTRAINT "reports_target_id_target_type_reporter_id_unique" UNIQUE("target_id","target_type","reporter_id"),
	CONSTRAINT "target_type_values" CHECK ("reports"."target_type" in ('post', 'comment', 'message', 'group', 'user')),
	CONSTRAINT "reason_values" CHECK ("reports"."reason" in ('spam', 'harassment', 'harmful', 'inappropriate', 'other'))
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
	"accepted_kcal" integer,
	CONSTRAINT "check_ins_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "accepted_kcal_range" CHECK ("check_ins"."accepted_kcal" between 1200 and 10000)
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
ALTER TABLE "store_purchases" ADD CONSTRAINT "store_purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_participants" ADD CONSTRAINT "challenge_participants_challenge_id_challenges_id_fk" FOREIGN KEY ("challenge_id") REFERENCES "public"."challenges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_participants" ADD CONSTRAINT "challenge_participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_items" ADD CONSTRAINT "coach_items_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_items" ADD CONSTRAINT "coach_items_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "avatars" ADD CONSTRAINT "avatars_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "avatars" ADD CONSTRAINT "avatars_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_message_id_group_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."group_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_reactions" ADD CONSTRAINT "post_reactions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_reactions" ADD CONSTRAINT "post_reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contest_entries" ADD CONSTRAINT "contest_entries_contest_id_contests_id_fk" FOREIGN KEY ("contest_id") REFERENCES "public"."contests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contest_entries" ADD CONSTRAINT "contest_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contest_entries" ADD CONSTRAINT "contest_entries_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contest_votes" ADD CONSTRAINT "contest_votes_contest_id_contests_id_fk" FOREIGN KEY ("contest_id") REFERENCES "public"."contests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contest_votes" ADD CONSTRAINT "contest_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contest_votes" ADD CONSTRAINT "contest_votes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contests" ADD CONSTRAINT "contests_winner_post_id_posts_id_fk" FOREIGN KEY ("winner_post_id") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD CONSTRAINT "custom_foods_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD CONSTRAINT "custom_foods_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorite_foods" ADD CONSTRAINT "favorite_foods_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorite_foods" ADD CONSTRAINT "favorite_foods_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_logs" ADD CONSTRAINT "water_logs_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_logs" ADD CONSTRAINT "water_logs_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gifts" ADD CONSTRAINT "gifts_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gifts" ADD CONSTRAINT "gifts_redeemed_by_users_id_fk" FOREIGN KEY ("redeemed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_bans" ADD CONSTRAINT "group_bans_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_bans" ADD CONSTRAINT "group_bans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_messages" ADD CONSTRAINT "group_messages_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_messages" ADD CONSTRAINT "group_messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reactions" ADD CONSTRAINT "message_reactions_message_id_group_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."group_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reactions" ADD CONSTRAINT "message_reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_preferences" ADD CONSTRAINT "food_preferences_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_preferences" ADD CONSTRAINT "food_preferences_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_invites" ADD CONSTRAINT "household_invites_household_id_scopes_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_invites" ADD CONSTRAINT "household_invites_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_settings" ADD CONSTRAINT "household_settings_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_settings" ADD CONSTRAINT "household_settings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_references" ADD CONSTRAINT "media_references_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_references" ADD CONSTRAINT "media_references_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_affected_user_id_users_id_fk" FOREIGN KEY ("affected_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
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
CREATE INDEX "store_purchases_user_id_index" ON "store_purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "challenge_participants_user_id_end_date_index" ON "challenge_participants" USING btree ("user_id","end_date");--> statement-breakpoint
CREATE INDEX "challenge_participants_challenge_id_position_index" ON "challenge_participants" USING btree ("challenge_id","position");--> statement-breakpoint
CREATE INDEX "challenge_participants_next_value_date_index" ON "challenge_participants" USING btree ("next_value_date") WHERE "challenge_participants"."next_value_date" is not null;--> statement-breakpoint
CREATE INDEX "challenges_end_date_index" ON "challenges" USING btree ("end_date");--> statement-breakpoint
CREATE UNIQUE INDEX "challenges_start_date_index" ON "challenges" USING btree ("start_date") WHERE "challenges"."is_recurring";--> statement-breakpoint
CREATE INDEX "coach_items_scope_id_version_index" ON "coach_items" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "coach_items_author_id_index" ON "coach_items" USING btree ("author_id") WHERE "coach_items"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "coach_items_scope_id_date_index" ON "coach_items" USING btree ("scope_id","date");--> statement-breakpoint
CREATE INDEX "avatars_media_id_index" ON "avatars" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "comments_post_id_position_index" ON "comments" USING btree ("post_id","position");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "comments_addressee_id_index" ON "comments" USING btree ("addressee_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."is_unread";--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "notifications_post_id_actor_id_index" ON "notifications" USING btree ("post_id","actor_id");--> statement-breakpoint
CREATE INDEX "notifications_comment_id_index" ON "notifications" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "notifications_message_id_index" ON "notifications" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "post_reactions_user_id_reaction_position_index" ON "post_reactions" USING btree ("user_id","reaction","position");--> statement-breakpoint
CREATE INDEX "posts_position_index" ON "posts" USING btree ("position");--> statement-breakpoint
CREATE INDEX "posts_type_position_index" ON "posts" USING btree ("type","position");--> statement-breakpoint
CREATE INDEX "posts_author_id_position_index" ON "posts" USING btree ("author_id","position");--> statement-breakpoint
CREATE INDEX "user_blocks_blocked_id_index" ON "user_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "contest_entries_post_id_index" ON "contest_entries" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "contest_entries_contest_id_position_index" ON "contest_entries" USING btree ("contest_id","position");--> statement-breakpoint
CREATE INDEX "contest_votes_post_id_index" ON "contest_votes" USING btree ("post_id");--> statement-breakpoint
CREATE UNIQUE INDEX "contests_starts_at_index" ON "contests" USING btree ("starts_at") WHERE "contests"."is_recurring";--> statement-breakpoint
CREATE INDEX "contests_ends_at_index" ON "contests" USING btree ("ends_at") WHERE "contests"."decided_at" is null;--> statement-breakpoint
CREATE INDEX "contests_position_index" ON "contests" USING btree ("position");--> statement-breakpoint
CREATE INDEX "contests_winner_post_id_index" ON "contests" USING btree ("winner_post_id");--> statement-breakpoint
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
CREATE INDEX "gifts_sender_id_index" ON "gifts" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "gifts_redeemed_by_index" ON "gifts" USING btree ("redeemed_by");--> statement-breakpoint
CREATE INDEX "group_bans_user_id_index" ON "group_bans" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "group_members_group_id_position_index" ON "group_members" USING btree ("group_id","position");--> statement-breakpoint
CREATE INDEX "group_messages_group_id_position_index" ON "group_messages" USING btree ("group_id","position");--> statement-breakpoint
CREATE INDEX "group_messages_group_id_version_index" ON "group_messages" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "group_messages_author_id_index" ON "group_messages" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "groups_position_index" ON "groups" USING btree ("position");--> statement-breakpoint
CREATE INDEX "message_reactions_user_id_index" ON "message_reactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "food_preferences_scope_id_version_index" ON "food_preferences" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "food_preferences_author_id_index" ON "food_preferences" USING btree ("author_id") WHERE "food_preferences"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "household_invites_household_id_index" ON "household_invites" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "household_invites_inviter_id_index" ON "household_invites" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "household_settings_scope_id_version_index" ON "household_settings" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "household_settings_author_id_index" ON "household_settings" USING btree ("author_id") WHERE "household_settings"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_references_owner_id_media_id_index" ON "media_references" USING btree ("owner_id","media_id");--> statement-breakpoint
CREATE INDEX "media_references_scope_id_index" ON "media_references" USING btree ("scope_id");--> statement-breakpoint
CREATE INDEX "audit_entries_moderator_id_index" ON "audit_entries" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "audit_entries_affected_user_id_index" ON "audit_entries" USING btree ("affected_user_id");--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id") WHERE "reports"."is_open";--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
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