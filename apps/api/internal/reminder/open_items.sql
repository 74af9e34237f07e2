-- The common table expressions that reminders.sql and digests.sql start from.

-- A department's head; without one, the managers; without those, the administrators.
WITH head_recipients AS MATERIALIZED (
    SELECT department_id, user_id, position
    FROM (
        SELECT departments.id AS department_id, users.id AS user_id,
            rank() OVER by_role AS role_rank,
            row_number() OVER (PARTITION BY departments.id ORDER BY candidate.priority, users.created_at, users.id) AS position
        FROM departments
        JOIN users ON users.org_id = departments.org_id AND users.active
            AND (users.id = departments.head_user_id OR users.role IN ('manager', 'admin'))
        CROSS JOIN LATERAL array_position(ARRAY['head', 'manager', 'admin'], users.role) AS candidate (priority)
        WHERE departments.org_id = @orgID
        WINDOW by_role AS (PARTITION BY departments.id ORDER BY candidate.priority)
    ) candidates
    WHERE role_rank = 1
),

-- responsible_id is null when nobody who could act is active. A member leads no project.
unfinished_items AS (
    SELECT 'node' AS category, nodes.id, 'node' AS ref_type, nodes.id AS ref_id, NULL AS topic_kind,
        nodes.title, 'PR-' || projects.number AS reference, nodes.due_date, projects.department_id,
        nodes.state = 'submitted' AS is_in_review, NOT owners.active AS is_unassigned,
        CASE
            WHEN owners.active AND nodes.state <> 'submitted' THEN owners.id
            WHEN leads.active AND leads.role <> 'member' THEN leads.id
        END AS responsible_id
    FROM nodes
    JOIN projects ON projects.id = nodes.project_id
    JOIN users owners ON owners.id = nodes.owner_id
    JOIN users leads ON leads.id = projects.owner_id
    WHERE nodes.org_id = @orgID AND nodes.state <> 'done'

    UNION ALL
    SELECT 'topic', topics.id, 'topic', topics.id, topics.kind,
        topics.title, 'IT-' || topics.number, topics.due_date, topics.department_id,
        topics.state = 'in_review', NOT users.active, CASE WHEN users.active THEN users.id END
    FROM topics
    JOIN users ON users.id = CASE topics.state WHEN 'in_review' THEN topics.reviewer_id ELSE topics.owner_id END
    WHERE topics.org_id = @orgID AND topics.state <> 'closed'

    UNION ALL
    SELECT 'task', tasks.id, 'topic', topics.id, topics.kind,
        tasks.title, 'IT-' || topics.number, tasks.due_date, topics.department_id,
        false, NOT users.active, CASE WHEN users.active THEN users.id END
    FROM topic_tasks tasks
    JOIN topics ON topics.id = tasks.topic_id
    JOIN users ON users.id = tasks.owner_id
    WHERE tasks.org_id = @orgID AND NOT tasks.done AND topics.state <> 'closed'
),

-- user_id is the one person who must act.
open_items AS (
    SELECT items.*, coalesce(items.responsible_id, heads.user_id) AS user_id
    FROM unfinished_items items
    LEFT JOIN head_recipients heads ON heads.department_id = items.department_id AND heads.position = 1
    WHERE coalesce(items.responsible_id, heads.user_id) IS NOT NULL
),
