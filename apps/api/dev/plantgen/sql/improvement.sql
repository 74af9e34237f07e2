INSERT INTO boards (id, org_id, department_id, name, unit, direction, amber_threshold, red_threshold)
SELECT make_id('boards', n), get_org_id(), get_department_id(n), make_title(n, 'line'), '%', 'higher', 90, 80
FROM generate_series(0, {{.CountDepartments}} * 5 - 1) n;

INSERT INTO board_values (id, org_id, client_id, board_id, value, status, entered_by, entered_at, received_at)
SELECT make_id('board_values', n), get_org_id(), make_client_id('board_values', n), make_id('boards', n % ({{.CountDepartments}} * 5)),
    value, CASE WHEN value < 90 THEN 'amber' ELSE 'green' END, pick_member_id(n, n), entered_at, entered_at
FROM generate_series(0, {{.EventCount}} / 10 - 1) n,
LATERAL (SELECT 85 + pick_index(n, 20, 15) AS value, spread_time(n, {{.EventCount}} / 10) AS entered_at) derived;

INSERT INTO indicators (id, org_id, department_id, name, unit, target, direction, period)
SELECT make_id('indicators', n), get_org_id(), get_department_id(n), make_title(n, 'scrap rate'), '%', 3, 'lower', 'month'
FROM generate_series(0, {{.CountDepartments}} * 5 - 1) n;

INSERT INTO indicator_actuals (id, org_id, client_id, indicator_id, period_key, value, target, is_target_met, entered_by, entered_at, received_at)
SELECT make_id('indicator_actuals', n), get_org_id(), make_client_id('indicator_actuals', n), make_id('indicators', n / 24),
    to_char(entered_at - interval '1 month', 'YYYY-MM'), value, 3, value <= 3, get_user_id(n / 24, 0), entered_at, entered_at
FROM generate_series(0, {{.CountDepartments}} * 5 * 24 - 1) n,
LATERAL (SELECT pick_index(n, 21, 5) AS value, get_now() - interval '1 month' * (n % 24) AS entered_at) derived;

-- Row 0 of the changes and topics is the newest, and the newest tenth is not closed.
INSERT INTO changes (id, org_id, department_id, number, title, type, product_ref, element, state, created_by)
SELECT make_id('changes', n), get_org_id(), get_department_id(n), {{.ProjectCount}} * 2 - n, make_title(n, 'change'),
    pick_text(n, 22, 'product', 'process', 'material', 'document'), 'MAT-' || lpad((n % ({{.MaterialCount}} / 20))::text, 5, '0'), 'Tooling',
    CASE WHEN n < {{.ProjectCount}} / 5 THEN pick_text(n, 23, 'draft', 'under_review', 'approved', 'implemented') ELSE 'closed' END,
    pick_member_id(n, n)
FROM generate_series(0, {{.ProjectCount}} * 2 - 1) n;

INSERT INTO change_checklist_items (id, change_id, position, title)
SELECT make_id('change_checklist_items', n), make_id('changes', n / 3), n % 3, make_title(n, 'check')
FROM generate_series(0, {{.ProjectCount}} * 6 - 1) n;

INSERT INTO topics (id, org_id, department_id, number, kind, title, owner_id, reviewer_id, state, due_date,
    source_type, source_id, source_key, source_title, is_effective, closed_by, closed_at)
SELECT make_id('topics', n), get_org_id(), get_department_id(n), {{.ProjectCount}} * 2 - n,
    pick_text(n, 24, 'rd_schedule', 'rd_design', 'process', 'inspection'), make_title(n, 'defect'), pick_member_id(n, n), get_user_id(n, 0),
    CASE WHEN is_closed THEN 'closed' ELSE pick_text(n, 25, 'open', 'in_progress', 'in_progress', 'in_review') END, due_date,
    'control_chart', make_id('outputs', n % {{.CountTemplates}}), 'bore', make_title(n % {{.CountTemplates}}, 'inspection'),
    CASE WHEN is_closed THEN true END, CASE WHEN is_closed THEN get_user_id(n, 0) END, CASE WHEN is_closed THEN due_date END
FROM generate_series(0, {{.ProjectCount}} * 2 - 1) n,
LATERAL (SELECT n >= {{.ProjectCount}} / 5 AS is_closed, get_today() + 50 - n * 365 / {{.ProjectCount}} AS due_date) derived;

INSERT INTO topic_participants (topic_id, user_id)
SELECT make_id('topics', n / 2), pick_member_id(n / 2 + n % 2, n + 1) FROM generate_series(0, {{.ProjectCount}} * 4 - 1) n;

INSERT INTO topic_tasks (id, org_id, topic_id, title, type, owner_id, due_date, done, completed_at)
SELECT make_id('topic_tasks', n), org_id, id, make_title(n, 'action'), 'corrective', pick_member_id(n / 3, n), due_date,
    state IN ('in_review', 'closed'), CASE WHEN state IN ('in_review', 'closed') THEN least(get_now(), due_date) END
FROM generate_series(0, {{.ProjectCount}} * 6 - 1) n JOIN topics ON id = make_id('topics', n / 3);
