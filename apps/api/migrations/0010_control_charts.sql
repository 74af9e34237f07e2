-- +goose Up

-- A field without a row has the default rules and no baseline.
CREATE TABLE control_charts (
    org_id uuid NOT NULL REFERENCES organisations,
    output_id uuid NOT NULL REFERENCES outputs ON DELETE CASCADE,
    field_key text NOT NULL,
    rules jsonb NOT NULL,
    baseline jsonb,
    last_violation_at timestamptz,
    PRIMARY KEY (output_id, field_key)
);

-- The sums of these rows count the records that are not voided. Every time zone's midnight falls on
-- a 15-minute boundary, so the rows add up to local days. An interval may have several rows.
CREATE TABLE quality_record_counts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id uuid NOT NULL,
    department_id uuid NOT NULL,
    interval_start timestamptz NOT NULL,
    record_count integer NOT NULL,
    out_of_spec_count integer NOT NULL
);
CREATE INDEX quality_record_counts_interval_index
    ON quality_record_counts (org_id, interval_start, department_id);

-- A locked row is skipped and another is inserted, so concurrent entries never wait for each other.
-- +goose StatementBegin
CREATE FUNCTION add_record_counts(
    org uuid, department uuid, entered timestamptz, record_delta bigint, out_of_spec_delta bigint
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    start timestamptz := date_bin('15 minutes', entered, 'epoch');
BEGIN
    UPDATE quality_record_counts
    SET record_count = record_count + record_delta,
        out_of_spec_count = out_of_spec_count + out_of_spec_delta
    WHERE id = (
        SELECT id FROM quality_record_counts
        WHERE org_id = org AND interval_start = start AND department_id = department
        LIMIT 1 FOR UPDATE SKIP LOCKED
    );
    IF NOT FOUND THEN
        INSERT INTO quality_record_counts (org_id, department_id, interval_start, record_count, out_of_spec_count)
        VALUES (org, department, start, record_delta, out_of_spec_delta);
    END IF;
END;
$$;

CREATE FUNCTION count_inserted_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_record_counts(org_id, department_id, min(entered_at), count(*), count(*) FILTER (WHERE out_of_spec))
    FROM inserted WHERE voided_at IS NULL
    GROUP BY org_id, department_id, date_bin('15 minutes', entered_at, 'epoch');
    RETURN NULL;
END;
$$;

CREATE FUNCTION subtract_voided_record() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_record_counts(OLD.org_id, OLD.department_id, OLD.entered_at, -1, -OLD.out_of_spec::integer);
    RETURN NULL;
END;
$$;
-- +goose StatementEnd
CREATE TRIGGER quality_records_count_insert AFTER INSERT ON quality_records
    REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_records();
CREATE TRIGGER quality_records_count_void AFTER UPDATE OF voided_at ON quality_records
    FOR EACH ROW WHEN (OLD.voided_at IS NULL AND NEW.voided_at IS NOT NULL)
    EXECUTE FUNCTION subtract_voided_record();

-- Without it, the newest records awaiting review in all departments are found by scanning every record.
CREATE INDEX quality_records_review_queue_index ON quality_records (org_id, entered_at, id)
    WHERE review_requested AND reviewed_at IS NULL AND voided_at IS NULL;
CREATE INDEX nodes_pending_acceptance_index ON nodes (project_id) WHERE state = 'submitted';
