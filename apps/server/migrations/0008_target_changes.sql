CREATE TABLE "target_changes" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"inputs" jsonb NOT NULL,
	"overrides" jsonb NOT NULL,
	CONSTRAINT "target_changes_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
CREATE TABLE "tracked_nutrients" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"nutrient" text NOT NULL,
	"kind" text NOT NULL,
	"amount" double precision,
	"is_pinned" boolean NOT NULL,
	CONSTRAINT "tracked_nutrients_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "kind_values" CHECK ("tracked_nutrients"."kind" in ('minimum', 'maximum')),
	CONSTRAINT "amount_range" CHECK ("tracked_nutrients"."amount" between 0 and 100000)
);
--> statement-breakpoint
ALTER TABLE "target_changes" ADD CONSTRAINT "target_changes_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "target_changes" ADD CONSTRAINT "target_changes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracked_nutrients" ADD CONSTRAINT "tracked_nutrients_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracked_nutrients" ADD CONSTRAINT "tracked_nutrients_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "target_changes_scope_id_version_index" ON "target_changes" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "target_changes_author_id_index" ON "target_changes" USING btree ("author_id") WHERE "target_changes"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "tracked_nutrients_scope_id_version_index" ON "tracked_nutrients" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "tracked_nutrients_author_id_index" ON "tracked_nutrients" USING btree ("author_id") WHERE "tracked_nutrients"."author_id" is not null;