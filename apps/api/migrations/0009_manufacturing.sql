-- +goose Up
CREATE TABLE plan_lines (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    type text NOT NULL CHECK (type IN ('sop', 'forecast', 'mps', 'mrp')),
    material_id uuid NOT NULL REFERENCES materials,
    period_key text NOT NULL,
    quantity numeric NOT NULL CHECK (quantity >= 0),
    completed_quantity numeric NOT NULL DEFAULT 0 CHECK (completed_quantity >= 0),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT plan_lines_period_key UNIQUE (material_id, type, period_key)
);
CREATE INDEX plan_lines_list_index ON plan_lines (org_id, type, period_key, id);
CREATE INDEX plan_lines_period_index ON plan_lines (org_id, period_key, id);

CREATE TABLE bom_lines (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    parent_material_id uuid NOT NULL REFERENCES materials,
    child_material_id uuid NOT NULL REFERENCES materials,
    qty_per numeric NOT NULL CHECK (qty_per > 0),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT bom_lines_pair_key UNIQUE (parent_material_id, child_material_id),
    CHECK (parent_material_id <> child_material_id)
);
CREATE INDEX bom_lines_child_index ON bom_lines (child_material_id);

CREATE TABLE mrp_runs (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    number integer NOT NULL,
    start_period_key text NOT NULL,
    period_count integer NOT NULL,
    item_count integer NOT NULL DEFAULT 0,
    shortage_count integer NOT NULL DEFAULT 0,
    late_count integer NOT NULL DEFAULT 0,
    -- A material or stock level whose transaction_id is visible in it has not changed since the run.
    input_snapshot pg_snapshot NOT NULL DEFAULT pg_current_snapshot(),
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, number)
);

-- A row copies its inputs, so that a run stays explainable after they change. Each weekly series
-- is a JSON array of period_count exact numbers, which is smaller than a numeric[].
CREATE TABLE mrp_run_items (
    run_id uuid NOT NULL REFERENCES mrp_runs ON DELETE CASCADE,
    material_id uuid NOT NULL,
    code text NOT NULL,
    name text NOT NULL,
    unit text NOT NULL,
    on_hand bigint NOT NULL,
    lead_time_weeks integer NOT NULL,
    safety_stock numeric NOT NULL,
    lot_multiple numeric NOT NULL,
    low_level_code integer NOT NULL,
    total_net_requirement numeric NOT NULL,
    is_short boolean NOT NULL,
    is_late boolean NOT NULL,
    has_releases boolean NOT NULL,
    first_release_period_key text,
    sort_key text COLLATE "C" NOT NULL
        GENERATED ALWAYS AS (coalesce(first_release_period_key, '9999-W99') || lower(code)) STORED,
    master_schedule json NOT NULL,
    gross_requirements json NOT NULL,
    firm_receipts json NOT NULL,
    projected_on_hand json NOT NULL,
    net_requirements json NOT NULL,
    planned_receipts json NOT NULL,
    planned_releases json NOT NULL,
    firm_releases json NOT NULL,
    -- Objects that map a material ID to its qty_per.
    parents json NOT NULL,
    components json NOT NULL,
    PRIMARY KEY (run_id, material_id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX mrp_run_items_list_index ON mrp_run_items (run_id, sort_key, material_id);

-- One row per statement that changed a plan or the BOM since the latest run, which deletes the rows
-- that its snapshot sees. Writers only append, so they never wait for each other or for a run.
CREATE TABLE mrp_input_changes (
    org_id uuid NOT NULL,
    reason text NOT NULL
);
CREATE INDEX mrp_input_changes_index ON mrp_input_changes (org_id, reason);

-- +goose StatementBegin
CREATE FUNCTION record_mrp_input_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'bom_lines' THEN
        INSERT INTO mrp_input_changes SELECT DISTINCT org_id, 'bom' FROM changed_rows;
    ELSE
        INSERT INTO mrp_input_changes SELECT DISTINCT org_id, 'plan' FROM changed_rows WHERE type IN ('mps', 'mrp');
    END IF;
    RETURN NULL;
END;
$$;
-- +goose StatementEnd
CREATE TRIGGER plan_lines_insert AFTER INSERT ON plan_lines REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_mrp_input_change();
CREATE TRIGGER plan_lines_update AFTER UPDATE ON plan_lines REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_mrp_input_change();
CREATE TRIGGER plan_lines_delete AFTER DELETE ON plan_lines REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_mrp_input_change();
CREATE TRIGGER bom_lines_insert AFTER INSERT ON bom_lines REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_mrp_input_change();
CREATE TRIGGER bom_lines_update AFTER UPDATE ON bom_lines REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_mrp_input_change();
CREATE TRIGGER bom_lines_delete AFTER DELETE ON bom_lines REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_mrp_input_change();
