CREATE TABLE "removals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "removals_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid,
	"snapshot" jsonb NOT NULL,
	"reason" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "removals_target_id_target_type_unique" UNIQUE("target_id","target_type"),
	CONSTRAINT "target_type_values" CHECK ("removals"."target_type" in ('post', 'comment', 'message', 'group', 'user')),
	CONSTRAINT "reason_values" CHECK ("removals"."reason" in ('spam', 'harassment', 'harmful', 'inappropriate', 'other'))
);
--> statement-breakpoint
ALTER TABLE "notifications" DROP CONSTRAINT "kind_values";--> statement-breakpoint
ALTER TABLE "audit_entries" DROP CONSTRAINT "action_values";--> statement-breakpoint
ALTER TABLE "audit_entries" DROP CONSTRAINT "target_type_values";--> statement-breakpoint
ALTER TABLE "contests" ADD COLUMN "winner_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "challenge_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "notice" jsonb;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "snapshot" jsonb;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "removals_position_index" ON "removals" USING btree ("position");--> statement-breakpoint
CREATE INDEX "removals_author_id_index" ON "removals" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "removals_expires_at_index" ON "removals" USING btree ("expires_at");--> statement-breakpoint
ALTER TABLE "contests" ADD CONSTRAINT "contests_winner_id_users_id_fk" FOREIGN KEY ("winner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_challenge_id_challenges_id_fk" FOREIGN KEY ("challenge_id") REFERENCES "public"."challenges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "contests_winner_id_index" ON "contests" USING btree ("winner_id");--> statement-breakpoint
CREATE INDEX "notifications_challenge_id_user_id_index" ON "notifications" USING btree ("challenge_id","user_id");--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "kind_values" CHECK ("notifications"."kind" in ('like', 'encourage', 'comment', 'reply', 'messageReaction', 'prize', 'challenge', 'hidden', 'removed', 'restored', 'suspended', 'reinstated'));--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "action_values" CHECK ("audit_entries"."action" in ('restore', 'remove', 'suspend', 'undoRemoval', 'reinstate', 'create', 'delete', 'pickWinner', 'accept', 'reject', 'correct'));--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "target_type_values" CHECK ("audit_entries"."target_type" in ('post', 'comment', 'message', 'group', 'user', 'challenge', 'contest', 'product'));--> statement-breakpoint
-- Earlier reports kept only the text, which is a version of its own only if the target's text differs.
UPDATE reports r SET snapshot = jsonb_build_object(
  'text', reported_text, 'mediaIds', '[]'::jsonb, 'card', NULL, 'stickerId', NULL, 'detailLines', '[]'::jsonb)
WHERE is_open AND reported_text <> '' AND reported_text IS DISTINCT FROM CASE target_type
  WHEN 'message' THEN (SELECT body FROM group_messages WHERE id = r.target_id AND attachment IS NOT NULL)
  WHEN 'post' THEN (SELECT body FROM posts WHERE id = r.target_id) END;
UPDATE reports r SET snapshot = jsonb_build_object(
  'text', p.body, 'mediaIds', p.media_ids || coalesce(p.recipe -> 'photoMediaIds', '[]'), 'card', p.card, 'stickerId', NULL,
  'detailLines', coalesce(jsonb_path_query_array(p.recipe, '$.ingredients.section ? (@ != null)')
    || jsonb_path_query_array(p.recipe, '$.ingredients.line') || (p.recipe -> 'steps'), '[]'))
FROM posts p WHERE r.is_open AND r.target_type = 'post' AND p.id = r.target_id AND p.body = r.reported_text;
UPDATE reports r SET snapshot = jsonb_build_object(
  'text', m.body, 'mediaIds', jsonb_path_query_array(m.attachment, '$.mediaId'), 'stickerId', m.attachment -> 'stickerId',
  'card', CASE m.attachment ->> 'kind' WHEN 'meal' THEN m.attachment END, 'detailLines', '[]'::jsonb)
FROM group_messages m
WHERE r.is_open AND r.target_type = 'message' AND m.id = r.target_id AND m.attachment IS NOT NULL;
ALTER TABLE reports DROP COLUMN reported_text;

INSERT INTO media_references (subject_type, subject_id, media_id, owner_id)
SELECT DISTINCT 'report', r.target_type || '/' || r.target_id, media.id, media.owner_id
FROM reports r, jsonb_array_elements_text(r.snapshot -> 'mediaIds') AS photo(id) JOIN media ON media.id = photo.id::uuid;

UPDATE contests c SET winner_id = coalesce(
  (SELECT author_id FROM posts WHERE id = c.winner_post_id),
  (SELECT affected_user_id FROM audit_entries WHERE action = 'pickWinner' AND target_id = c.id LIMIT 1))
WHERE decided_at IS NOT NULL;

-- Completion emptied the daily values, which a running challenge now needs to detect a reversal.
UPDATE challenge_participants p SET daily_values = (
  SELECT jsonb_object_agg(day, coalesce(CASE c.goal_type
    WHEN 'loggedDays' THEN (SELECT count(*) FROM points_credits r
      WHERE r.user_id = p.user_id AND r.date = day AND r.reason = 'dayLogged')
    WHEN 'water' THEN (SELECT sum(r.ml) FROM water_logs r WHERE r.scope_id = p.user_id AND r.date = day AND NOT r.deleted)
    WHEN 'protein' THEN (SELECT sum((r.content #>> '{nutrients,protein}')::float8) FROM diary_entries r
      WHERE r.scope_id = p.user_id AND r.date = day AND NOT r.deleted AND r.input_method <> 'import')
    WHEN 'workouts' THEN (SELECT count(*) FROM activities r WHERE r.scope_id = p.user_id AND r.date = day AND NOT r.deleted)
    WHEN 'activeMinutes' THEN (SELECT sum(r.minutes) FROM activities r
      WHERE r.scope_id = p.user_id AND r.date = day AND NOT r.deleted) END, 0))
  FROM (SELECT c.start_date + generate_series(0, c.end_date - c.start_date) AS day) days)
FROM challenges c
WHERE c.id = p.challenge_id AND p.is_completed AND c.goal_type <> 'steps' AND c.end_date >= current_date - 2;
