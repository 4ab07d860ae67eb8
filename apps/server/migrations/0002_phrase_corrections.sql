CREATE TABLE "phrase_corrections" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"phrase" text NOT NULL,
	"result" jsonb NOT NULL,
	CONSTRAINT "phrase_corrections_id_scope_id_pk" PRIMARY KEY("id","scope_id")
);
--> statement-breakpoint
ALTER TABLE "diary_entries" ADD COLUMN "photo_title" jsonb;--> statement-breakpoint
ALTER TABLE "phrase_corrections" ADD CONSTRAINT "phrase_corrections_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phrase_corrections" ADD CONSTRAINT "phrase_corrections_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "phrase_corrections_scope_id_version_index" ON "phrase_corrections" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "phrase_corrections_author_id_index" ON "phrase_corrections" USING btree ("author_id") WHERE "phrase_corrections"."author_id" is not null;