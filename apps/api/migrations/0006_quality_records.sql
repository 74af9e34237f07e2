-- +goose Up

-- Deleting a project sets deleted_at on its outputs, so that their records stay readable and
-- queued records are still accepted.
CREATE TABLE outputs (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    project_id uuid REFERENCES projects ON DELETE SET NULL,
    review_department_id uuid NOT NULL REFERENCES departments,
    kind text NOT NULL CHECK (kind IN ('standard', 'document', 'dataflow')),
    title text NOT NULL,
    template_version integer NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    deleted_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX outputs_project_index ON outputs (project_id);
CREATE INDEX outputs_title_index ON outputs (org_id, title, id);
CREATE INDEX outputs_search_index ON outputs USING gin (lower(title) gin_trgm_ops);

-- Every output has a row for each version from 1 to template_version; fields may be empty.
CREATE TABLE template_versions (
    output_id uuid NOT NULL REFERENCES outputs,
    number integer NOT NULL,
    fields jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (output_id, number)
);
CREATE INDEX template_versions_fields_index ON template_versions (output_id, number) WHERE fields <> '[]';

-- department_id is the template's review department at the time of entry.
CREATE TABLE quality_records (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    client_id uuid NOT NULL UNIQUE,
    output_id uuid NOT NULL,
    template_version integer NOT NULL,
    department_id uuid NOT NULL REFERENCES departments,
    field_values jsonb NOT NULL,
    lot text NOT NULL DEFAULT '',
    material_id uuid REFERENCES materials,
    out_of_spec boolean NOT NULL,
    out_of_spec_keys jsonb NOT NULL DEFAULT '[]',
    review_requested boolean NOT NULL,
    failed_template_version integer,
    disposition text CHECK (disposition IN ('use_as_is', 'rework', 'scrap', 'measurement_error')),
    review_comment text NOT NULL DEFAULT '',
    reviewed_by uuid REFERENCES users,
    reviewed_at timestamptz,
    void_reason text NOT NULL DEFAULT '',
    voided_by uuid REFERENCES users,
    voided_at timestamptz,
    entered_by uuid NOT NULL REFERENCES users,
    entered_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (output_id, template_version) REFERENCES template_versions
);
CREATE INDEX quality_records_entered_index ON quality_records (org_id, entered_at, id);
CREATE INDEX quality_records_output_index ON quality_records (output_id, entered_at, id);
CREATE INDEX quality_records_user_index ON quality_records (entered_by, entered_at);
CREATE INDEX quality_records_department_index ON quality_records (department_id, entered_at);
CREATE INDEX quality_records_updated_index ON quality_records (updated_at);
CREATE INDEX quality_records_lot_index ON quality_records (lower(lot) text_pattern_ops);
CREATE INDEX quality_records_lot_search_index ON quality_records USING gin (lower(lot) gin_trgm_ops);
CREATE INDEX quality_records_material_index ON quality_records (material_id, entered_at)
    WHERE material_id IS NOT NULL;
CREATE INDEX quality_records_out_of_spec_index ON quality_records (org_id, entered_at, id)
    WHERE out_of_spec AND voided_at IS NULL;
CREATE INDEX quality_records_voided_index ON quality_records (org_id, entered_at, id)
    WHERE voided_at IS NOT NULL;
CREATE INDEX quality_records_awaiting_review_index ON quality_records (department_id, entered_at)
    WHERE review_requested AND reviewed_at IS NULL AND voided_at IS NULL;
