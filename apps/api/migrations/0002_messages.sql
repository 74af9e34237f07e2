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
    -- The node, topic or task of a reminder, and its day in the organisation's time zone.
    reminder_item_id uuid,
    reminder_date date,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX messages_inbox_index ON messages (user_id, created_at, id);
CREATE INDEX messages_module_index ON messages (user_id, module, created_at, id);
CREATE INDEX messages_kind_index ON messages (user_id, kind, created_at, id);
CREATE INDEX messages_unread_index ON messages (user_id, created_at, id) INCLUDE (module, kind)
    WHERE NOT read;
CREATE UNIQUE INDEX messages_deduplication_key ON messages (deduplication_key)
    WHERE deduplication_key IS NOT NULL;
CREATE UNIQUE INDEX messages_reminder_key ON messages (reminder_date, reminder_item_id)
    WHERE reminder_item_id IS NOT NULL;
CREATE INDEX messages_unread_reminder_index ON messages (org_id, reminder_date)
    WHERE reminder_item_id IS NOT NULL AND NOT read;

-- One row per day on which the scheduled job completed.
CREATE TABLE daily_runs (
    org_id uuid NOT NULL REFERENCES organisations,
    run_date date NOT NULL,
    PRIMARY KEY (org_id, run_date)
);
