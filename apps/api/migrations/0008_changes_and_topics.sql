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
    decided_by uuid REFERENCES users,
    decided_at timestamptz,
    decision_comment text,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, number)
);
CREATE INDEX changes_state_index ON changes (org_id, state, number);
CREATE INDEX changes_product_index ON changes (lower(product_ref), number);
CREATE INDEX changes_department_index ON changes (department_id, number);
CREATE INDEX changes_author_index ON changes (created_by, number);
CREATE INDEX changes_search_index ON changes USING gin (
    lower(title) gin_trgm_ops,
    lower(product_ref) gin_trgm_ops,
    lower(element) gin_trgm_ops,
    lower('CH-' || number::text) gin_trgm_ops
);

CREATE TABLE change_checklist_items (
    id uuid PRIMARY KEY,
    change_id uuid NOT NULL REFERENCES changes ON DELETE CASCADE,
    position integer NOT NULL,
    title text NOT NULL,
    completed_by uuid REFERENCES users,
    completed_at timestamptz,
    UNIQUE (change_id, position)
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
    -- The source as it read when the topic was raised. It outlasts the source.
    source_title text NOT NULL DEFAULT '',
    source_detail text NOT NULL DEFAULT '',
    source_entered_at timestamptz,
    review_comment text,
    is_effective boolean,
    closed_by uuid REFERENCES users,
    closed_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, number)
);
CREATE INDEX topics_state_index ON topics (org_id, state, number);
CREATE INDEX topics_unclosed_index ON topics (org_id, number) WHERE state <> 'closed';
CREATE INDEX topics_department_index ON topics (department_id, number);
CREATE INDEX topics_owner_index ON topics (owner_id, number);
CREATE INDEX topics_reviewer_index ON topics (reviewer_id, number);
CREATE INDEX topics_source_index ON topics (source_id) WHERE source_id IS NOT NULL;
CREATE INDEX topics_search_index ON topics USING gin (
    lower(title) gin_trgm_ops,
    lower('IT-' || number::text) gin_trgm_ops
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
