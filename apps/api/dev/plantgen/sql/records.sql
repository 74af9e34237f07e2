-- The trigger would update the summaries once per record. The template versions have marked the charts stale.
ALTER TABLE quality_records DISABLE TRIGGER USER;

-- A lot has 20 records. 2% are out of spec, and await review for a week. 0.2% are voided.
INSERT INTO quality_records (id, org_id, client_id, output_id, template_version, department_id, field_values, lot, material_id,
    out_of_spec, out_of_spec_keys, review_requested, disposition, reviewed_by, reviewed_at, void_reason, voided_by, voided_at,
    entered_by, entered_at, received_at, updated_at)
SELECT make_id('quality_records', n), get_org_id(), make_client_id('quality_records', n), make_id('outputs', template), 1,
    get_department_id(template),
    jsonb_build_object('bore', CASE WHEN is_out_of_spec THEN 12.06 ELSE 11.97 + 0.001 * (pick_index(n, 30, 31) + pick_index(n, 31, 31)) END,
        'roughness', 0.8 + 0.1 * pick_index(n, 32, 7), 'deburred', true),
    'L' || to_char(entered_at, 'YYMM') || '-' || lpad((n / 20)::text, 5, '0'),
    CASE WHEN n % 2 = 0 THEN make_id('materials', n / 20 % ({{.MaterialCount}} / 20)) END,
    is_out_of_spec, CASE WHEN is_out_of_spec THEN '["bore"]' ELSE '[]' END::jsonb, is_out_of_spec,
    CASE WHEN is_reviewed THEN 'rework' END, CASE WHEN is_reviewed THEN get_user_id(template, 0) END, CASE WHEN is_reviewed THEN entered_at END,
    CASE WHEN is_voided THEN 'Wrong part' ELSE '' END, CASE WHEN is_voided THEN get_user_id(template, 0) END, CASE WHEN is_voided THEN entered_at END,
    pick_member_id(template, n), entered_at, entered_at, entered_at
FROM generate_series(0, {{.EventCount}} - 1) n,
LATERAL (SELECT n / 20 % {{.CountTemplates}} AS template, spread_time(n, {{.EventCount}}) AS entered_at,
    n = 0 OR pick_index(n, 33, 50) = 0 AS is_out_of_spec, n % 500 = 499 AS is_voided) derived,
LATERAL (SELECT is_out_of_spec AND entered_at < get_now() - interval '7 days' AS is_reviewed) reviewed;

ALTER TABLE quality_records ENABLE TRIGGER USER;

INSERT INTO quality_record_counts (org_id, department_id, interval_start, record_count, out_of_spec_count)
SELECT get_org_id(), department_id, date_bin('15 minutes', entered_at, 'epoch'), count(*), count(*) FILTER (WHERE out_of_spec)
FROM quality_records WHERE org_id = get_org_id() AND voided_at IS NULL GROUP BY 2, 3 ORDER BY 3;

INSERT INTO record_lots
SELECT DISTINCT output_id, date_bin('1 day', entered_at, 'epoch'), lot FROM quality_records WHERE org_id = get_org_id() ORDER BY 2;
