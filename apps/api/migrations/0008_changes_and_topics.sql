-- +goose Up
CREATE TABLE changes (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    department_id uuid NOT NULL REFERENCES departments,
    number integer NOT NULL,
    title text NOT NULL,
    type text NOT NULL CHECK (type IN ('product', 'process', 'material', 'document')),
    product_ref text NOT NULL,
    element text NOT NULL,
    description text NOT NULL DEFAULT '',
    effective_date date,
    first_lot text NOT NULL DEFAULT '',
    product_status text NOT NULL DEFAULT '',
    state text NOT NULL CHECK (
        state IN ('draft', 'under_review', 'approved', 'implemented', 'closed', 'rejected')
    ),
    created_by uuid NOT NULL REFERENCES users,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, number)
);

CREATE TABLE topics (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    department_id uuid NOT NULL REFERENCES departments,
    number integer NOT NULL,
    kind text NOT NULL CHECK (
        kind IN ('rd_schedule', 'rd_design', 'process', 'inspection', 'indicator')
    ),
    title text NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    reviewer_id uuid NOT NULL REFERENCES users,
    state text NOT NULL CHECK (state IN ('open', 'in_progress', 'in_review', 'closed')),
    due_date date NOT NULL,
    problem_statement text NOT NULL DEFAULT '',
    root_cause_steps jsonb NOT NULL DEFAULT '[]',
    source_type text CHECK (
        source_type IN ('record', 'control_chart', 'indicator', 'node', 'board')
    ),
    source_id uuid,
    -- The field key of a record or control chart, or the period key of an indicator.
    source_key text,
    is_effective boolean,
    closed_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, number)
);

CREATE TABLE topic_participants (
    topic_id uuid NOT NULL REFERENCES topics ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (topic_id, user_id)
);
CREATE INDEX topic_participants_user_index ON topic_participants (user_id);

CREATE TABLE topic_tasks (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    topic_id uuid NOT NULL REFERENCES topics ON DELETE CASCADE,
    title text NOT NULL,
    type text NOT NULL CHECK (type IN ('containment', 'corrective', 'preventive')),
    owner_id uuid NOT NULL REFERENCES users,
    due_date date NOT NULL,
    done boolean NOT NULL,
    completed_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX topic_tasks_topic_index ON topic_tasks (topic_id);
CREATE INDEX topic_tasks_owner_index ON topic_tasks (owner_id);
