-- Continues open_items.sql. Returns one row per recipient and category of work.

-- An author decides on their own change only when no other approver exists.
change_approvers AS (
    SELECT users.id AS user_id, changes.title, changes.created_at,
        rank() OVER (PARTITION BY changes.id ORDER BY users.id = changes.created_by) AS approver_rank
    FROM changes
    JOIN users ON users.org_id = changes.org_id AND users.active
        AND (users.role = 'manager' OR users.role = 'head' AND users.department_id = changes.department_id)
    WHERE changes.org_id = @orgID AND changes.state = 'under_review'
),

entries AS (
    SELECT user_id, category, title, due_date AS sort_date, 1 AS item_count,
        (due_date < CAST(@today AS date))::integer AS overdue_count
    FROM open_items

    UNION ALL
    SELECT heads.user_id, 'record', outputs.title, records.first_entered_at::date, records.record_count, 0
    FROM (
        SELECT department_id, output_id, min(entered_at) AS first_entered_at, count(*) AS record_count
        FROM quality_records
        WHERE org_id = @orgID AND review_requested AND reviewed_at IS NULL AND voided_at IS NULL
        GROUP BY department_id, output_id
    ) records
    JOIN outputs ON outputs.id = records.output_id
    JOIN head_recipients heads ON heads.department_id = records.department_id

    UNION ALL
    SELECT user_id, 'change', title, created_at::date, 1, 0 FROM change_approvers WHERE approver_rank = 1
)

SELECT user_id, category, sum(item_count)::integer AS item_count, sum(overdue_count) AS overdue_count,
    array_to_string((array_agg(title ORDER BY sort_date, title))[1:3], ', ') AS titles,
    count(*) > 3 AS has_more_titles
FROM entries
GROUP BY user_id, category
ORDER BY user_id, array_position(ARRAY['node', 'task', 'topic', 'record', 'change'], category)
