-- +goose Up
CREATE TABLE messages (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL,
    module text NOT NULL,
    ref_type text NOT NULL,
    ref_id uuid NOT NULL,
    text text NOT NULL,
    read boolean NOT NULL DEFAULT false,
    deduplication_key text,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX messages_inbox_index ON messages (user_id, created_at, id);
CREATE INDEX messages_unread_index ON messages (user_id, module) WHERE NOT read;
CREATE UNIQUE INDEX messages_deduplication_key ON messages (deduplication_key)
    WHERE deduplication_key IS NOT NULL;
