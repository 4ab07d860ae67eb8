CREATE TABLE "product_submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "product_submissions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"barcode" text NOT NULL,
	"kind" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"label" jsonb,
	"photo_media_id" uuid,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "product_submissions_barcode_user_id_kind_unique" UNIQUE("barcode","user_id","kind"),
	CONSTRAINT "kind_values" CHECK ("product_submissions"."kind" in ('offer', 'report')),
	CONSTRAINT "status_values" CHECK ("product_submissions"."status" in ('open', 'accepted', 'rejected'))
);
--> statement-breakpoint
ALTER TABLE "custom_foods" ADD COLUMN "is_offered" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "review_status" text;--> statement-breakpoint
ALTER TABLE "product_submissions" ADD CONSTRAINT "product_submissions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "product_submissions_user_id_index" ON "product_submissions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "product_submissions_status_position_index" ON "product_submissions" USING btree ("status","position");--> statement-breakpoint
CREATE INDEX "custom_foods_barcode_index" ON "custom_foods" USING btree ("barcode");--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "review_status_values" CHECK ("products"."review_status" in ('unconfirmed', 'confirmed', 'approved', 'removed'));