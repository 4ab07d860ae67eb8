CREATE TABLE "journal_entries" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recovered_epochs" (
	"epoch" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "challenges" ADD COLUMN "participant_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "contest_entries" ADD COLUMN "vote_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "contest_entries" ADD COLUMN "is_eligible" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "contests" ADD COLUMN "entry_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "search_words" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(array_remove(string_to_array(search_text, ' '), ''))) STORED;--> statement-breakpoint
CREATE INDEX "challenge_participants_end_date_index" ON "challenge_participants" USING btree ("end_date") WHERE "challenge_participants"."daily_values" <> '{}';--> statement-breakpoint
CREATE INDEX "contest_entries_standings_index" ON "contest_entries" USING btree ("contest_id",((vote_count + 1)::bigint * 1000000000 - position));--> statement-breakpoint
CREATE INDEX "contest_entries_contest_id_index" ON "contest_entries" USING btree ("contest_id") WHERE not "contest_entries"."is_eligible";--> statement-breakpoint
CREATE INDEX "contest_votes_contest_id_index" ON "contest_votes" USING btree ("contest_id");--> statement-breakpoint
CREATE INDEX "groups_search_words_index" ON "groups" USING gin ("search_words");--> statement-breakpoint
UPDATE challenges SET participant_count = (SELECT count(*) FROM challenge_participants WHERE challenge_id = challenges.id);
UPDATE contests SET entry_count = (SELECT count(*) FROM contest_entries WHERE contest_id = contests.id);

CREATE FUNCTION is_entry_eligible(entry_post_id uuid, entry_user_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT NOT EXISTS (SELECT FROM posts WHERE id = entry_post_id AND is_hidden)
    AND NOT EXISTS (SELECT FROM suspensions WHERE user_id = entry_user_id)
$$;
UPDATE contest_entries SET is_eligible = is_entry_eligible(post_id, user_id),
  vote_count = (SELECT count(*) FROM contest_votes WHERE post_id = contest_entries.post_id);

CREATE FUNCTION count_challenge_participants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE challenges SET participant_count = participant_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.challenge_id, OLD.challenge_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_challenge_participants AFTER INSERT OR DELETE ON challenge_participants
  FOR EACH ROW EXECUTE FUNCTION count_challenge_participants();

CREATE FUNCTION count_contest_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE contests SET entry_count = entry_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.contest_id, OLD.contest_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_contest_entries AFTER INSERT OR DELETE ON contest_entries
  FOR EACH ROW EXECUTE FUNCTION count_contest_entries();

CREATE FUNCTION count_contest_votes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE contest_entries SET vote_count = vote_count
    + (post_id IS NOT DISTINCT FROM NEW.post_id)::int - (post_id IS NOT DISTINCT FROM OLD.post_id)::int
  WHERE post_id IN (NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_contest_votes AFTER INSERT OR UPDATE OR DELETE ON contest_votes
  FOR EACH ROW EXECUTE FUNCTION count_contest_votes();

CREATE FUNCTION update_entry_eligibility() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'posts' THEN
    UPDATE contest_entries SET is_eligible = is_entry_eligible(post_id, user_id) WHERE post_id = NEW.id;
  ELSE
    UPDATE contest_entries SET is_eligible = is_entry_eligible(post_id, user_id)
    WHERE user_id = coalesce(NEW.user_id, OLD.user_id) AND EXISTS (SELECT FROM users WHERE id = user_id);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_entry_eligibility AFTER UPDATE OF is_hidden ON posts
  FOR EACH ROW EXECUTE FUNCTION update_entry_eligibility();
CREATE TRIGGER update_entry_eligibility AFTER INSERT OR DELETE ON suspensions
  FOR EACH ROW EXECUTE FUNCTION update_entry_eligibility();
