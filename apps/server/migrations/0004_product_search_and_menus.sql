CREATE TABLE "food_import_checkpoints" (
	"source" text PRIMARY KEY NOT NULL,
	"file_name" text NOT NULL,
	"record_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "food_releases" (
	"source" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"loaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "menu_items" (
	"id" text PRIMARY KEY NOT NULL,
	"restaurant_id" text NOT NULL,
	"restaurant_name" text NOT NULL,
	"name" text NOT NULL,
	"category" text,
	"year" integer NOT NULL,
	"serving_size" real,
	"is_liquid" boolean NOT NULL,
	"per_serving" jsonb NOT NULL,
	"search_text" text NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (strip(to_tsvector('simple', search_text) || to_tsvector('russian', search_text))) STORED
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text PRIMARY KEY NOT NULL,
	"phonetic_key" text NOT NULL,
	"occurrence_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "allergens" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "traces" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "countries" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "menu_items_restaurant_id_name_index" ON "menu_items" USING btree ("restaurant_id","name");--> statement-breakpoint
CREATE INDEX "menu_items_word_index" ON "menu_items" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "search_words_phonetic_key_index" ON "search_words" USING btree ("phonetic_key" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "products_generic_word_index" ON "products" USING gin ("search_vector") WHERE barcode is null;