-- make_id is the SQL form of Plant.GetID. Like the server's UUIDv7 values, its results ascend.
CREATE FUNCTION make_id(table_name text, index bigint) RETURNS uuid STABLE
    RETURN ('{{.GetIDPrefix}}' || left(md5(table_name), 4) || '70008000' || lpad(to_hex(index), 12, '0'))::uuid;
CREATE FUNCTION make_client_id(table_name text, index bigint) RETURNS uuid STABLE
    RETURN md5('{{.Seed}}' || table_name || index::text)::uuid;
CREATE FUNCTION get_org_id() RETURNS uuid IMMUTABLE RETURN make_id('organisations', 0);
CREATE FUNCTION get_department_id(index bigint) RETURNS uuid STABLE
    RETURN make_id('departments', index % {{.CountDepartments}});
CREATE FUNCTION get_user_id(department_index bigint, index_in_department bigint) RETURNS uuid STABLE
    RETURN make_id('users', index_in_department * {{.CountDepartments}} + department_index % {{.CountDepartments}});

-- pick_index returns a pseudo-random number from 0 to bound - 1. Each stream is independent.
CREATE FUNCTION pick_index(index bigint, stream integer, bound integer) RETURNS integer IMMUTABLE
    RETURN (hashint8extended(index, {{.Seed}}::bigint * 100 + stream) & 2147483647) % bound;
CREATE FUNCTION pick_text(index bigint, stream integer, VARIADIC choices text[]) RETURNS text IMMUTABLE
    RETURN choices[1 + pick_index(index, stream, cardinality(choices))];
CREATE FUNCTION pick_member_id(department_index bigint, index bigint) RETURNS uuid STABLE
    RETURN get_user_id(department_index, 7 + pick_index(index, 90, 43));
CREATE FUNCTION make_title(index bigint, noun text) RETURNS text STABLE
    RETURN pick_text(index, 91, 'Valve', 'Housing', 'Bracket', 'Spring', 'Clamp', 'Handle', 'Casting', 'Bearing', 'Shaft', 'Seal')
        || ' ' || noun || ' ' || index::text || ' {{.Name}}';

CREATE FUNCTION get_now() RETURNS timestamptz IMMUTABLE RETURN to_timestamp({{.Now.Unix}});
CREATE FUNCTION get_today() RETURNS date IMMUTABLE RETURN (get_now() AT TIME ZONE 'UTC')::date;
-- spread_time spreads row_count rows evenly over the last two years, oldest first.
CREATE FUNCTION spread_time(index bigint, row_count bigint) RETURNS timestamptz STABLE
    RETURN get_now() - interval '17520 hours' * ((row_count - index)::float8 / row_count);
