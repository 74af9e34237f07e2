-- +goose Up
CREATE TABLE materials (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    code text NOT NULL,
    name text NOT NULL,
    unit text NOT NULL,
    location text NOT NULL DEFAULT '',
    lead_time_weeks integer NOT NULL DEFAULT 0 CHECK (lead_time_weeks >= 0),
    safety_stock numeric NOT NULL DEFAULT 0 CHECK (safety_stock >= 0),
    lot_multiple numeric NOT NULL DEFAULT 1 CHECK (lot_multiple > 0),
    archived boolean NOT NULL DEFAULT false,
    transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX materials_code_key ON materials (org_id, lower(code));
CREATE INDEX materials_transaction_index ON materials (transaction_id, id);
CREATE INDEX materials_search_index ON materials
    USING gin (lower(code) gin_trgm_ops, lower(name) gin_trgm_ops, lower(location) gin_trgm_ops);

-- lookup_key is the GTIN-14 of a valid GTIN, and the lower-case barcode otherwise.
CREATE TABLE material_barcodes (
    org_id uuid NOT NULL REFERENCES organisations,
    material_id uuid NOT NULL REFERENCES materials,
    barcode text NOT NULL,
    lookup_key text NOT NULL,
    PRIMARY KEY (org_id, lookup_key)
);
CREATE INDEX material_barcodes_material_index ON material_barcodes (material_id);

-- One row per material. on_hand is apart from the searched columns, so that a stock move does not
-- rewrite their indexes.
CREATE TABLE stock_levels (
    material_id uuid PRIMARY KEY REFERENCES materials,
    on_hand bigint NOT NULL CONSTRAINT stock_levels_on_hand_check CHECK (on_hand >= 0),
    transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id()
);
CREATE INDEX stock_levels_transaction_index ON stock_levels (transaction_id);

-- The catalogue synchronises by transaction ID, because timestamps are not in commit order.
-- +goose StatementBegin
CREATE FUNCTION set_transaction_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.transaction_id := pg_current_xact_id();
    RETURN NEW;
END;
$$;
-- +goose StatementEnd
CREATE TRIGGER materials_transaction_id BEFORE UPDATE ON materials
    FOR EACH ROW EXECUTE FUNCTION set_transaction_id();
CREATE TRIGGER stock_levels_transaction_id BEFORE UPDATE ON stock_levels
    FOR EACH ROW EXECUTE FUNCTION set_transaction_id();

CREATE TABLE stock_moves (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    client_id uuid NOT NULL UNIQUE,
    material_id uuid NOT NULL REFERENCES materials,
    direction text NOT NULL CHECK (direction IN ('in', 'out')),
    quantity bigint NOT NULL CHECK (quantity > 0),
    reason text NOT NULL CHECK (reason IN ('booking', 'opening', 'count')),
    comment text NOT NULL DEFAULT '',
    booked_by uuid NOT NULL REFERENCES users,
    booked_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL
);
CREATE INDEX stock_moves_material_index ON stock_moves (material_id, booked_at, id);
CREATE INDEX stock_moves_user_index ON stock_moves (booked_by, booked_at);
CREATE INDEX stock_moves_time_index ON stock_moves (org_id, booked_at, id);
CREATE INDEX stock_moves_receipt_index ON stock_moves USING brin (received_at) WITH (autosummarize = on);

CREATE TABLE sales_orders (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    number text NOT NULL,
    customer text NOT NULL,
    material_id uuid NOT NULL REFERENCES materials,
    quantity numeric NOT NULL CHECK (quantity > 0),
    due_date date NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'shipped', 'closed')),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX sales_orders_number_key ON sales_orders (org_id, lower(number));
CREATE INDEX sales_orders_due_index ON sales_orders (org_id, due_date, id);
CREATE INDEX sales_orders_status_index ON sales_orders (org_id, status, due_date, id);
CREATE INDEX sales_orders_material_index ON sales_orders (material_id, due_date, id);
CREATE INDEX sales_orders_search_index ON sales_orders
    USING gin (lower(number) gin_trgm_ops, lower(customer) gin_trgm_ops);
