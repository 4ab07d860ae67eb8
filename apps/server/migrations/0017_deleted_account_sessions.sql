CREATE TABLE "deleted_account_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL
);
