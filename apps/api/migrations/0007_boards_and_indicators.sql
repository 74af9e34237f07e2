-- +goose Up
CREATE TABLE boards (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    department_id uuid NOT NULL REFERENCES departments,
    name text NOT NULL,
    unit text NOT NULL,
    direction text NOT NULL CHECK (direction IN ('higher', 'lower')),
    amber_threshold numeric,
    red_threshold numeric,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX boards_department_index ON boards (department_id, name, id);

CREATE TABLE board_values (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    client_id uuid NOT NULL UNIQUE,
    board_id uuid NOT NULL REFERENCES boards ON DELETE CASCADE,
    value numeric NOT NULL,
    status text NOT NULL CHECK (status IN ('green', 'amber', 'red')),
    entered_by uuid NOT NULL REFERENCES users,
    entered_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL
);
CREATE INDEX board_values_board_index ON board_values (board_id, entered_at, id);
CREATE INDEX board_values_user_index ON board_values (entered_by, entered_at);

CREATE TABLE indicators (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    department_id uuid NOT NULL REFERENCES departments,
    name text NOT NULL,
    unit text NOT NULL,
    target numeric NOT NULL,
    direction text NOT NULL CHECK (direction IN ('higher', 'lower')),
    period text NOT NULL CHECK (period IN ('month', 'quarter')),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX indicators_department_index ON indicators (department_id, name, id);

-- A replaced actual keeps its row, so that a late retry of its client_id cannot restore it.
CREATE TABLE indicator_actuals (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    client_id uuid NOT NULL UNIQUE,
    indicator_id uuid NOT NULL REFERENCES indicators ON DELETE CASCADE,
    period_key text NOT NULL,
    value numeric NOT NULL,
    target numeric NOT NULL,
    is_target_met boolean NOT NULL,
    entered_by uuid NOT NULL REFERENCES users,
    entered_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    replaced_at timestamptz
);
CREATE UNIQUE INDEX indicator_actuals_period_key ON indicator_actuals (indicator_id, period_key)
    WHERE replaced_at IS NULL;
CREATE INDEX indicator_actuals_user_index ON indicator_actuals (entered_by, entered_at);
CREATE INDEX indicator_actuals_history_index ON indicator_actuals (indicator_id, period_key, id);
