-- +goose Up
-- Finds the unread requests and reminders of one node, topic, task, change or record.
CREATE INDEX messages_unread_item_index ON messages ((coalesce(reminder_item_id, ref_id)))
    WHERE NOT read AND kind IN ('review_request', 'pending_approval', 'reminder');
