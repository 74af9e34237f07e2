-- +goose Up
CREATE TABLE files (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    parent_type text NOT NULL,
    parent_id uuid NOT NULL,
    name text NOT NULL,
    mime text NOT NULL,
    size_bytes bigint NOT NULL,
    uploaded_by uuid NOT NULL REFERENCES users,
    uploaded_at timestamptz NOT NULL
);
CREATE INDEX files_parent_index ON files (parent_id, uploaded_at, id);
