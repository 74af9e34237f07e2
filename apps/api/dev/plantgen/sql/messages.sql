-- The messages of the last 30 days are unread.
INSERT INTO messages (id, org_id, user_id, kind, module, ref_type, ref_id, text, read, created_at, updated_at)
SELECT make_id('messages', n), get_org_id(), make_id('users', n % {{.UserCount}}),
    pick_text(n, 50, 'reminder', 'assignment', 'status_change', 'pending_approval'),
    CASE WHEN is_node THEN 'project' ELSE 'quality_improvement' END, CASE WHEN is_node THEN 'node' ELSE 'topic' END,
    CASE WHEN is_node THEN make_id('nodes', pick_index(n, 51, {{.NodeCount}})) ELSE make_id('topics', pick_index(n, 51, {{.ProjectCount}})) END,
    make_title(n, 'study') || ' is due tomorrow.', created_at < get_now() - interval '30 days', created_at, created_at
FROM generate_series(0, {{.EventCount}} - 1) n,
LATERAL (SELECT pick_index(n, 52, 3) > 0 AS is_node, spread_time(n, {{.EventCount}}) AS created_at) derived;
