-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE organisations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    support_contact text NOT NULL DEFAULT '',
    time_zone text NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE departments (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    name text NOT NULL,
    head_user_id uuid,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX departments_name_key ON departments (org_id, lower(name));

CREATE TABLE users (
    id uuid PRIMARY KEY,
    org_id uuid REFERENCES organisations,
    department_id uuid REFERENCES departments,
    display_name text NOT NULL,
    email text NOT NULL UNIQUE CHECK (email = lower(email)),
    password_hash text NOT NULL,
    role text NOT NULL CHECK (role IN ('member', 'lead', 'head', 'manager', 'admin')),
    active boolean NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_name_index ON users (org_id, display_name, id);
CREATE INDEX users_department_index ON users (department_id);

ALTER TABLE departments ADD FOREIGN KEY (head_user_id) REFERENCES users;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    refresh_token_id uuid NOT NULL,
    previous_refresh_token_id uuid,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- Accepting or revoking an invitation deletes its row.
CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    email text NOT NULL CHECK (email = lower(email)),
    role text NOT NULL CHECK (role IN ('member', 'lead', 'head', 'manager', 'admin')),
    department_id uuid REFERENCES departments,
    issued_by uuid NOT NULL REFERENCES users,
    code_prefix text NOT NULL,
    code_hash text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, email)
);
CREATE INDEX invitations_list_index ON invitations (org_id, created_at, id);
CREATE INDEX invitations_code_prefix_index ON invitations (code_prefix);

CREATE TABLE password_resets (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    issued_by uuid REFERENCES users,
    code_prefix text NOT NULL,
    code_hash text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX password_resets_user_index ON password_resets (user_id);
CREATE INDEX password_resets_code_prefix_index ON password_resets (code_prefix);

CREATE TABLE rate_limits (
    action text NOT NULL,
    subject text NOT NULL,
    client_ip text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (action, subject, client_ip)
);

CREATE TABLE counters (
    org_id uuid NOT NULL REFERENCES organisations,
    name text NOT NULL,
    value integer NOT NULL,
    PRIMARY KEY (org_id, name)
);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    ref_type text NOT NULL,
    ref_id uuid NOT NULL,
    actor_id uuid NOT NULL REFERENCES users,
    action text NOT NULL,
    field text,
    before text,
    after text,
    comment text,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_ref_index ON audit_entries (ref_id, created_at, id);

-- +goose StatementBegin
CREATE FUNCTION refuse_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END;
$$;
-- +goose StatementEnd
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_modification();
