-- Every material is booked in turn, and its Ins and smaller Outs alternate.
INSERT INTO stock_moves (id, org_id, client_id, material_id, direction, quantity, reason, booked_by, booked_at, received_at)
SELECT make_id('stock_moves', n), get_org_id(), make_client_id('stock_moves', n), make_id('materials', n % {{.MaterialCount}}),
    CASE WHEN is_in THEN 'in' ELSE 'out' END, CASE WHEN is_in THEN 20 ELSE 1 + pick_index(n, 40, 20) END, 'booking',
    make_id('users', pick_index(n, 41, {{.UserCount}})), booked_at, booked_at
FROM generate_series(0, {{.EventCount}} - 1) n,
LATERAL (SELECT n / {{.MaterialCount}} % 2 = 0 AS is_in, spread_time(n, {{.EventCount}}) AS booked_at) derived;

INSERT INTO stock_levels (material_id, on_hand)
SELECT material_id, sum(CASE direction WHEN 'in' THEN quantity ELSE -quantity END)
FROM stock_moves WHERE org_id = get_org_id() GROUP BY material_id;
