-- Continues open_items.sql. Stores today's reminders and counts them by recipient.
due_items AS (
    SELECT *, due_date - CAST(@today AS date) AS remaining_days
    FROM open_items
    WHERE due_date <= CAST(@lastDueDate AS date)
),

inserted AS (
    INSERT INTO messages (
        id, org_id, user_id, kind, module, ref_type, ref_id, text,
        reminder_item_id, reminder_date, created_at, updated_at
    )
    SELECT gen_random_uuid(), @orgID, user_id, 'reminder',
        CASE
            WHEN topic_kind IS NULL THEN 'project'
            WHEN starts_with(topic_kind, 'rd_') THEN 'rd_improvement'
            ELSE 'quality_improvement'
        END,
        ref_type, ref_id,
        format('%s (%s) %sis %s.', title, reference,
            CASE
                WHEN is_in_review THEN 'is waiting for review and '
                WHEN is_unassigned THEN 'needs a new owner and '
            END,
            CASE
                WHEN remaining_days < -1 THEN -remaining_days || ' days overdue'
                WHEN remaining_days = -1 THEN '1 day overdue'
                WHEN remaining_days = 0 THEN 'due today'
                WHEN remaining_days = 1 THEN 'due tomorrow'
                ELSE 'due in ' || remaining_days || ' days'
            END),
        id, @today, @now, @now
    FROM due_items
    ON CONFLICT (reminder_date, reminder_item_id) WHERE reminder_item_id IS NOT NULL DO NOTHING
    RETURNING user_id, reminder_item_id
),

-- A locked reminder is being marked read by its recipient, and waiting for it could deadlock.
superseded AS (
    UPDATE messages SET read = true, updated_at = @now
    WHERE id = ANY (ARRAY(
        SELECT id FROM messages
        WHERE org_id = @orgID AND NOT read AND reminder_item_id IS NOT NULL AND reminder_date < @today
            -- IS TRUE keeps the subquery a hash lookup, however few rows the planner expects.
            AND (reminder_item_id IN (SELECT reminder_item_id FROM inserted)) IS TRUE
        FOR NO KEY UPDATE SKIP LOCKED
    ))
    RETURNING user_id
)

SELECT user_id, count(*) FILTER (WHERE is_new) AS reminder_count
FROM (SELECT user_id, true AS is_new FROM inserted UNION ALL SELECT user_id, false FROM superseded) changed
GROUP BY user_id
