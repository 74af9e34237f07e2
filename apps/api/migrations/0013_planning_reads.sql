-- +goose Up
-- The node lists and the team board select their rows from these indexes alone.
DROP INDEX nodes_project_index, nodes_owner_index, nodes_due_index, nodes_open_due_index;
CREATE INDEX nodes_project_index ON nodes (project_id, due_date, id) INCLUDE (org_id, owner_id, state, title);
CREATE INDEX nodes_owner_index ON nodes (owner_id, state, completed_at DESC, due_date, id) INCLUDE (org_id, project_id);
CREATE INDEX nodes_due_index ON nodes (org_id, due_date, id) INCLUDE (project_id, owner_id, state, completed_at);
CREATE INDEX nodes_open_due_index ON nodes (org_id, due_date, id) INCLUDE (project_id, owner_id) WHERE state <> 'done';

DROP INDEX users_department_index;
CREATE INDEX users_department_index ON users (department_id, active) INCLUDE (id);
CREATE INDEX users_inactive_index ON users (id) WHERE NOT active;
CREATE INDEX users_role_index ON users (role, department_id) INCLUDE (id) WHERE active AND role <> 'member';
CREATE INDEX users_search_index ON users USING gin (lower(display_name) gin_trgm_ops);

CREATE FUNCTION is_completed_on_time(completed_at timestamptz, due_date date, time_zone text)
    RETURNS boolean LANGUAGE sql IMMUTABLE
    RETURN timezone(time_zone, completed_at)::date <= due_date;

-- The sums of these rows count each user's nodes. A user may have several rows.
CREATE TABLE node_counts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    assigned_count integer NOT NULL,
    completed_count integer NOT NULL,
    on_time_count integer NOT NULL
);
CREATE INDEX node_counts_owner_index ON node_counts (owner_id);

-- +goose StatementBegin
-- A locked row is skipped and another is inserted, so concurrent writes never wait for each other.
CREATE FUNCTION add_node_counts(
    org uuid, owner uuid, assigned_delta bigint, completed_delta bigint, on_time_delta bigint
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    UPDATE node_counts
    SET assigned_count = assigned_count + assigned_delta,
        completed_count = completed_count + completed_delta,
        on_time_count = on_time_count + on_time_delta
    WHERE id = (SELECT id FROM node_counts WHERE owner_id = owner LIMIT 1 FOR UPDATE SKIP LOCKED);
    IF NOT FOUND THEN
        INSERT INTO node_counts (org_id, owner_id, assigned_count, completed_count, on_time_count)
        VALUES (org, owner, assigned_delta, completed_delta, on_time_delta);
    END IF;
END;
$$;

-- The trigger's argument is 1 to add the rows of the transition table, or -1 to subtract them.
CREATE FUNCTION count_changed_nodes() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    factor integer := TG_ARGV[0];
BEGIN
    PERFORM add_node_counts(org_id, owner_id, factor * count(*), factor * count(*) FILTER (WHERE state = 'done'),
        factor * count(*) FILTER (WHERE is_completed_on_time(completed_at, due_date, time_zone)))
    FROM changed JOIN organisations ON organisations.id = org_id
    GROUP BY org_id, owner_id;
    RETURN NULL;
END;
$$;

-- The table lock keeps a concurrent write from counting its node in the previous time zone.
CREATE FUNCTION recount_nodes() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    LOCK TABLE nodes IN SHARE ROW EXCLUSIVE MODE;
    DELETE FROM node_counts;
    INSERT INTO node_counts (org_id, owner_id, assigned_count, completed_count, on_time_count)
    SELECT org_id, owner_id, count(*), count(*) FILTER (WHERE state = 'done'),
        count(*) FILTER (WHERE is_completed_on_time(completed_at, due_date, time_zone))
    FROM nodes JOIN organisations ON organisations.id = org_id
    GROUP BY org_id, owner_id;
END;
$$;

CREATE FUNCTION recount_nodes_in_new_time_zone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM recount_nodes();
    RETURN NULL;
END;
$$;
-- +goose StatementEnd

CREATE TRIGGER nodes_count_insert AFTER INSERT ON nodes
    REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_changed_nodes(1);
CREATE TRIGGER nodes_count_update_new AFTER UPDATE ON nodes
    REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_changed_nodes(1);
CREATE TRIGGER nodes_count_update_old AFTER UPDATE ON nodes
    REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_changed_nodes('-1');
CREATE TRIGGER nodes_count_delete AFTER DELETE ON nodes
    REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_changed_nodes('-1');
CREATE TRIGGER organisations_recount_nodes AFTER UPDATE OF time_zone ON organisations
    FOR EACH ROW WHEN (OLD.time_zone <> NEW.time_zone) EXECUTE FUNCTION recount_nodes_in_new_time_zone();

SELECT recount_nodes();
ANALYZE users, node_counts;
