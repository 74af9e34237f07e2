INSERT INTO organisations (id, name, support_contact, time_zone) VALUES (get_org_id(), '{{.Name}}', 'Extension 100', 'UTC');

INSERT INTO departments (id, org_id, name)
SELECT get_department_id(n), get_org_id(), make_title(n, 'shop') FROM generate_series(0, {{.CountDepartments}} - 1) n;

-- Each department has a head, four leads and one deactivated member.
INSERT INTO users (id, org_id, department_id, display_name, email, password_hash, role, active)
SELECT make_id('users', n), get_org_id(), get_department_id(n),
    pick_text(n, 1, 'Mira', 'Jonas', 'Lena', 'Victor', 'Nadia', 'Omar', 'Ines', 'Pavel') || ' ' || n || ' {{.Name}}',
    lower('user' || n || '@{{.Name}}.example.com'), '{{.PasswordHash}}',
    CASE
        WHEN index_in_department = 0 THEN 'head'
        WHEN index_in_department <= 4 THEN 'lead'
        WHEN index_in_department = 5 AND n % {{.CountDepartments}} < 2 THEN 'manager'
        WHEN index_in_department = 6 AND n % {{.CountDepartments}} < 2 THEN 'admin'
        ELSE 'member'
    END,
    index_in_department < 49
FROM generate_series(0, {{.UserCount}} - 1) n, LATERAL (SELECT n / {{.CountDepartments}} AS index_in_department) derived;

UPDATE departments SET head_user_id = users.id FROM users
WHERE users.department_id = departments.id AND users.role = 'head' AND users.org_id = get_org_id();

INSERT INTO sessions (id, user_id, refresh_token_id, expires_at)
SELECT make_id('sessions', n), make_id('users', n), make_client_id('sessions', n), get_now() + interval '10 years'
FROM generate_series(0, {{.UserCount}} - 1) n;

INSERT INTO invitations (id, org_id, email, role, department_id, issued_by, code_prefix, code_hash, expires_at)
SELECT make_id('invitations', n), get_org_id(), lower('invited' || n || '@{{.Name}}.example.com'), 'member', get_department_id(n),
    get_user_id(0, 6), lpad(n::text, 4, '0'), make_client_id('invitations', n), get_now() + interval '7 days'
FROM generate_series(0, {{.UserCount}} / 20 - 1) n;

INSERT INTO daily_runs VALUES (get_org_id(), get_today());
INSERT INTO counters VALUES
    (get_org_id(), 'project', {{.ProjectCount}}), (get_org_id(), 'change', {{.ProjectCount}} * 2), (get_org_id(), 'topic', {{.ProjectCount}} * 2);
