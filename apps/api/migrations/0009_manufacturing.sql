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
