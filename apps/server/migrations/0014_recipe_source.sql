ALTER TABLE "recipes" ADD COLUMN "source_author" text;--> statement-breakpoint
ALTER TABLE "recipes" ADD COLUMN "source_recipe_id" text;--> statement-breakpoint
ALTER TABLE "recipes" ADD COLUMN "published_nutrition" jsonb;