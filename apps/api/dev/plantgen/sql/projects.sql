-- Project 0 is the newest. The oldest started 1,000 days before it.
INSERT INTO projects (id, org_id, department_id, number, title, owner_id, start_date, due_date)
SELECT make_id('projects', n), get_org_id(), get_department_id(n), {{.ProjectCount}} - n, make_title(n, 'redesign'),
    get_user_id(n, 1 + n / {{.CountDepartments}} % 4), start_date, start_date + 240
FROM generate_series(0, {{.ProjectCount}} - 1) n, LATERAL (SELECT get_today() - 60 - n * 1000 / {{.ProjectCount}} AS start_date) derived;

INSERT INTO milestones (id, org_id, project_id, title, due_date)
SELECT make_id('milestones', n), org_id, id, make_title(n, 'gate'), start_date + 60 * (1 + n / {{.ProjectCount}})
FROM generate_series(0, {{.ProjectCount}} * 4 - 1) n JOIN projects ON id = make_id('projects', n % {{.ProjectCount}});

-- One node in ten has an owner from another department. One old node in fifty is still open.
INSERT INTO nodes (id, org_id, project_id, milestone_id, title, owner_id, due_date, state, data, completed_at)
SELECT make_id('nodes', n), org_id, id, make_id('milestones', n % ({{.ProjectCount}} * 4)), make_title(n, 'study'),
    pick_member_id(n + (n > 0 AND pick_index(n, 2, 10) = 0)::integer, n), node_date, state, '{"Method": "Gauge R&R"}',
    CASE WHEN state = 'done' THEN least(get_now(), node_date - 7 + pick_index(n, 3, 10)) END
FROM generate_series(0, {{.NodeCount}} - 1) n
JOIN projects ON id = make_id('projects', n % {{.ProjectCount}}),
LATERAL (SELECT start_date + 9 * (1 + n / {{.ProjectCount}}) AS node_date) dated,
LATERAL (SELECT CASE
    WHEN node_date < get_today() - 14 AND pick_index(n, 4, 50) > 0 THEN 'done'
    WHEN node_date > get_today() + 30 THEN 'todo'
    ELSE pick_text(n, 5, 'todo', 'in_progress', 'in_progress', 'submitted', 'rejected', 'done')
END AS state) derived;

INSERT INTO audit_entries (id, org_id, ref_type, ref_id, actor_id, action, field, before, after, created_at)
SELECT make_id('audit_entries', n), get_org_id(), 'node', make_id('nodes', n % {{.NodeCount}}), pick_member_id(n, n),
    'updated', 'title', 'Untitled', make_title(n, 'study'), spread_time(n, {{.NodeCount}} * 4)
FROM generate_series(0, {{.NodeCount}} * 4 - 1) n;

-- These rows have no bytes in the file directory.
INSERT INTO files (id, org_id, parent_type, parent_id, name, mime, size_bytes, uploaded_by, uploaded_at)
SELECT make_id('files', n), get_org_id(), 'node', make_id('nodes', n / 2), make_title(n, 'report') || '.pdf', 'application/pdf',
    100000, pick_member_id(n / 2, n), spread_time(n, {{.NodeCount}})
FROM generate_series(0, {{.NodeCount}} / 2 - 1) n;

INSERT INTO outputs (id, org_id, project_id, review_department_id, kind, title, template_version)
SELECT make_id('outputs', n), get_org_id(), make_id('projects', n % {{.ProjectCount}}), get_department_id(n),
    CASE WHEN n < {{.CountTemplates}} THEN 'standard' ELSE pick_text(n, 6, 'document', 'dataflow') END,
    make_title(n, CASE WHEN n < {{.CountTemplates}} THEN 'inspection' ELSE 'drawing' END), 1
FROM generate_series(0, {{.ProjectCount}} * 2 - 1) n;

INSERT INTO template_versions (output_id, number, fields)
SELECT make_id('outputs', n), 1, CASE WHEN n < {{.CountTemplates}} THEN '[
    {"key": "bore", "label": "Bore diameter", "type": "number", "required": true, "unit": "mm", "min": 11.95, "max": 12.05},
    {"key": "roughness", "label": "Surface roughness", "type": "number", "required": true, "unit": "µm", "max": 1.6},
    {"key": "deburred", "label": "Free of burrs", "type": "bool", "required": false, "expectedAnswer": true}
]' ELSE '[]' END::jsonb
FROM generate_series(0, {{.ProjectCount}} * 2 - 1) n;

-- One template in ten has a fixed baseline.
INSERT INTO control_charts (org_id, output_id, field_key, rules, baseline, last_violation_at)
SELECT get_org_id(), make_id('outputs', n), 'bore', '[1, 2, 3]',
    jsonb_build_object('mean', 12, 'meanRange', 0.02, 'readingCount', 100, 'from', get_now() - interval '90 days',
        'to', get_now() - interval '60 days', 'fixedBy', get_user_id(n, 0), 'fixedAt', get_now() - interval '60 days'),
    get_now() - interval '1 day' * pick_index(n, 7, 90)
FROM generate_series(1, {{.CountTemplates}} - 1, 10) n;
