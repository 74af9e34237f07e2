-- +goose Up
CREATE TABLE projects (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    department_id uuid NOT NULL REFERENCES departments,
    number integer NOT NULL,
    title text NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    start_date date NOT NULL,
    due_date date NOT NULL CHECK (due_date >= start_date),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, number)
);
CREATE INDEX projects_department_index ON projects (department_id, number);
CREATE INDEX projects_owner_index ON projects (owner_id);
CREATE INDEX projects_search_index ON projects
    USING gin (lower(title) gin_trgm_ops, lower('PR-' || number::text) gin_trgm_ops);

CREATE TABLE milestones (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    title text NOT NULL,
    due_date date NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX milestones_project_index ON milestones (project_id, due_date, id);

CREATE TABLE nodes (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    milestone_id uuid REFERENCES milestones ON DELETE SET NULL,
    title text NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    due_date date NOT NULL,
    state text NOT NULL CHECK (state IN ('todo', 'in_progress', 'submitted', 'done', 'rejected')),
    data jsonb NOT NULL DEFAULT '{}',
    data_keys jsonb,
    rejection_comment text,
    completed_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX nodes_project_index ON nodes (project_id, due_date, id);
CREATE INDEX nodes_milestone_index ON nodes (milestone_id, state);
CREATE INDEX nodes_owner_index ON nodes (owner_id, state) INCLUDE (project_id, due_date, completed_at);
CREATE INDEX nodes_progress_index ON nodes (project_id, state, due_date);
CREATE INDEX nodes_due_index ON nodes (org_id, due_date, id);
CREATE INDEX nodes_open_due_index ON nodes (org_id, due_date, id) WHERE state <> 'done';
CREATE INDEX nodes_title_index ON nodes USING gin (lower(title) gin_trgm_ops);
