CREATE TABLE "planned_sessions" (
	"scope_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"version" bigint NOT NULL,
	"timestamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"type" text NOT NULL,
	"time" text NOT NULL,
	"minutes" integer NOT NULL,
	CONSTRAINT "planned_sessions_id_scope_id_pk" PRIMARY KEY("id","scope_id"),
	CONSTRAINT "type_values" CHECK ("planned_sessions"."type" in ('walking', 'briskWalking', 'jogging', 'running', 'cycling', 'swimming', 'strength', 'cardio', 'yoga', 'stretching', 'other'))
);
--> statement-breakpoint
ALTER TABLE "planned_sessions" ADD CONSTRAINT "planned_sessions_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_sessions" ADD CONSTRAINT "planned_sessions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "planned_sessions_scope_id_version_index" ON "planned_sessions" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "planned_sessions_author_id_index" ON "planned_sessions" USING btree ("author_id") WHERE "planned_sessions"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "planned_sessions_tombstones_index" ON "planned_sessions" USING btree (("timestamps" ->> 'deleted')) WHERE "planned_sessions"."deleted";--> statement-breakpoint
CREATE INDEX "planned_sessions_scope_id_date_index" ON "planned_sessions" USING btree ("scope_id","date");--> statement-breakpoint
-- Erases stored reasons, and model-written tasks with a number and the name of a score.
UPDATE "coach_items" SET "suggestion" = jsonb_set("suggestion", '{reason}', '{"code": "custom"}');--> statement-breakpoint
UPDATE "coach_items" SET "suggestion" = "suggestion" #- '{task,text}'
WHERE "suggestion" #>> '{task,code}' = 'custom'
	AND "suggestion" #>> '{task,text,en}' ~ '[0-9]'
	AND "suggestion" #>> '{task,text,en}' ~* 'recovery|fatigue|score|осстановлен|сталост|ценк|балл';
