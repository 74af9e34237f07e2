INSERT INTO materials (id, org_id, code, name, unit, location, lead_time_weeks, safety_stock, archived)
SELECT make_id('materials', n), get_org_id(), 'MAT-' || lpad(n::text, 5, '0'), make_title(n, 'part'), 'pcs',
    'Rack ' || pick_index(n, 10, 200), pick_index(n, 11, 4), 10 * pick_index(n, 12, 3), n % 100 = 99
FROM generate_series(0, {{.MaterialCount}} - 1) n;

INSERT INTO material_barcodes (org_id, material_id, barcode, lookup_key)
SELECT get_org_id(), make_id('materials', n), 'BC' || n, 'bc' || n FROM generate_series(0, {{.MaterialCount}} - 1) n;

-- The newest order in twenty is open.
INSERT INTO sales_orders (id, org_id, number, customer, material_id, quantity, due_date, status)
SELECT make_id('sales_orders', n), get_org_id(), 'SO-' || lpad(n::text, 6, '0'), make_title(pick_index(n, 13, 300), 'works'),
    make_id('materials', n % ({{.MaterialCount}} / 20)), 1 + pick_index(n, 14, 200), get_today() + 40 - n * 400 / {{.MaterialCount}},
    CASE WHEN n < {{.MaterialCount}} / 10 THEN 'open' WHEN n < {{.MaterialCount}} / 5 THEN 'shipped' ELSE 'closed' END
FROM generate_series(0, {{.MaterialCount}} * 2 - 1) n;

-- The first twentieth of the materials are products, the next fifth assemblies and the rest parts.
INSERT INTO bom_lines (id, org_id, parent_material_id, child_material_id, qty_per)
SELECT make_id('bom_lines', n - product_count), get_org_id(),
    make_id('materials', CASE WHEN n < product_count * 5 THEN n % product_count ELSE product_count + n % (product_count * 4) END),
    make_id('materials', n), 1 + pick_index(n, 15, 4)
FROM (SELECT {{.MaterialCount}} / 20 AS product_count) derived, generate_series(product_count, {{.MaterialCount}} - 1) n;

INSERT INTO plan_lines (id, org_id, type, material_id, period_key, quantity)
SELECT make_id('plan_lines', n), get_org_id(), CASE WHEN n % 18 < 12 THEN 'mps' ELSE 'forecast' END, make_id('materials', n / 18),
    CASE WHEN n % 18 < 12 THEN to_char(get_today() + 7 * (n % 18), 'IYYY-"W"IW')
        ELSE to_char(get_today() + interval '1 month' * (n % 6), 'YYYY-MM') END,
    10 + pick_index(n, 16, 90)
FROM generate_series(0, {{.MaterialCount}} / 20 * 18 - 1) n;
