-- +goose Up

-- The lots that each template has records of, per UTC day. A search reads these rows to find the
-- days that have a match, which replaces a text index over every record.
CREATE TABLE record_lots (
    output_id uuid NOT NULL,
    day_start timestamptz NOT NULL,
    lot text NOT NULL,
    PRIMARY KEY (output_id, day_start, lot)
);

-- The fields whose default chart shows a rule violation. The columns from rule to entered_at describe
-- the latest violating point, and point_times holds the entry time of each.
CREATE TABLE violating_fields (
    output_id uuid NOT NULL REFERENCES outputs ON DELETE CASCADE,
    field_key text NOT NULL,
    label text NOT NULL,
    unit text,
    has_baseline boolean NOT NULL,
    rule integer NOT NULL,
    is_upward boolean NOT NULL,
    value double precision NOT NULL,
    entered_at timestamptz NOT NULL,
    point_times jsonb NOT NULL,
    PRIMARY KEY (output_id, field_key)
);

-- The outputs whose violating_fields must be recomputed. Each change appends its own row, so it never
-- waits, and a refresh deletes exactly the changes that it can see.
CREATE TABLE stale_charts (output_id uuid NOT NULL);

DROP TRIGGER quality_records_count_insert ON quality_records;
DROP FUNCTION count_inserted_records;

-- +goose StatementBegin
CREATE FUNCTION summarise_inserted_record() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO record_lots VALUES (NEW.output_id, date_bin('1 day', NEW.entered_at, 'epoch'), NEW.lot)
    ON CONFLICT DO NOTHING;
    IF NEW.voided_at IS NULL THEN
        INSERT INTO stale_charts VALUES (NEW.output_id);
        PERFORM add_record_counts(NEW.org_id, NEW.department_id, NEW.entered_at, 1, NEW.out_of_spec::integer);
    END IF;
    RETURN NULL;
END;
$$;

CREATE FUNCTION mark_charts_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO stale_charts VALUES (NEW.output_id);
    RETURN NULL;
END;
$$;
-- +goose StatementEnd

CREATE TRIGGER quality_records_summarise_insert AFTER INSERT ON quality_records
    FOR EACH ROW EXECUTE FUNCTION summarise_inserted_record();
CREATE TRIGGER quality_records_mark_stale AFTER UPDATE OF voided_at ON quality_records
    FOR EACH ROW EXECUTE FUNCTION mark_charts_stale();
CREATE TRIGGER control_charts_mark_stale AFTER INSERT OR UPDATE OF rules, baseline ON control_charts
    FOR EACH ROW EXECUTE FUNCTION mark_charts_stale();
CREATE TRIGGER template_versions_mark_stale AFTER INSERT ON template_versions
    FOR EACH ROW EXECUTE FUNCTION mark_charts_stale();

INSERT INTO record_lots SELECT DISTINCT output_id, date_bin('1 day', entered_at, 'epoch'), lot FROM quality_records ORDER BY 2;
INSERT INTO stale_charts SELECT DISTINCT output_id FROM record_lots;
CREATE INDEX record_lots_search_index ON record_lots USING gin (lower(lot) gin_trgm_ops);
ANALYZE record_lots;
DROP INDEX quality_records_lot_search_index;

CREATE INDEX boards_name_index ON boards (org_id, name, id);
CREATE INDEX indicators_name_index ON indicators (org_id, name, id);
