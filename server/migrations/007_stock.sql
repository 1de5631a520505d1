-- Up Migration

-- When the product was last counted. It is on the product's row so that a sale which waited for
-- the row lock sees a count that was posted during the wait.
ALTER TABLE products ADD COLUMN counted_at timestamptz;

CREATE TABLE suppliers (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  name text NOT NULL,
  contact_name text,
  phone text,
  note text,
  active boolean NOT NULL DEFAULT true
);

CREATE UNIQUE INDEX suppliers_name_index ON suppliers (store_id, lower(name)) WHERE active;

CREATE TABLE purchases (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  number integer NOT NULL,
  content_hash text NOT NULL,
  supplier_id uuid REFERENCES suppliers,
  note text,
  posted_at timestamptz NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  -- The wrong purchase that this one corrects.
  replaced_purchase_id uuid UNIQUE REFERENCES purchases,
  -- The date of the stock moves: earlier than posted_at for a correction or a late entry.
  received_at timestamptz NOT NULL,
  reversed_at timestamptz,
  UNIQUE (store_id, number)
);

CREATE TABLE purchase_lines (
  purchase_id uuid NOT NULL REFERENCES purchases,
  product_id uuid NOT NULL REFERENCES products,
  position integer NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  unit_cost integer NOT NULL CHECK (unit_cost >= 0),
  PRIMARY KEY (purchase_id, product_id)
);

CREATE INDEX purchase_lines_product_index ON purchase_lines (product_id);

CREATE TABLE stock_counts (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  number integer NOT NULL,
  content_hash text NOT NULL,
  -- NULL for a full count.
  category_name text,
  posted_at timestamptz NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  UNIQUE (store_id, number)
);

CREATE TABLE stock_count_lines (
  stock_count_id uuid NOT NULL REFERENCES stock_counts,
  product_id uuid NOT NULL REFERENCES products,
  counted_at timestamptz NOT NULL,
  counted_qty integer NOT NULL CHECK (counted_qty >= 0),
  -- The recorded stock at counted_at.
  expected_qty bigint NOT NULL,
  unit_cost integer,
  PRIMARY KEY (stock_count_id, product_id)
);

CREATE INDEX stock_count_lines_product_index ON stock_count_lines (product_id, counted_at);

CREATE TABLE stock_transfers (
  id uuid PRIMARY KEY,
  -- The sending store.
  store_id uuid NOT NULL REFERENCES stores,
  number integer NOT NULL,
  content_hash text NOT NULL,
  destination_store_id uuid NOT NULL REFERENCES stores,
  status text NOT NULL DEFAULT 'inTransit' CHECK (status IN ('inTransit', 'received', 'cancelled')),
  note text,
  posted_at timestamptz NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  closed_at timestamptz,
  UNIQUE (store_id, number),
  CHECK (destination_store_id <> store_id),
  CHECK ((status = 'inTransit') = (closed_at IS NULL))
);

CREATE INDEX stock_transfers_destination_index ON stock_transfers (destination_store_id);

CREATE TABLE stock_transfer_lines (
  stock_transfer_id uuid NOT NULL REFERENCES stock_transfers,
  -- The sending store's product.
  product_id uuid NOT NULL REFERENCES products,
  position integer NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  received_qty integer CHECK (received_qty BETWEEN 0 AND qty),
  unit_cost integer,
  PRIMARY KEY (stock_transfer_id, product_id)
);

CREATE INDEX stock_transfer_lines_product_index ON stock_transfer_lines (product_id);

-- The inputs of each moving-average step, kept so that a reversal can recalculate the later steps.
CREATE TABLE stock_receipts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  product_id uuid NOT NULL REFERENCES products,
  -- NULL for goods received by transfer.
  purchase_id uuid REFERENCES purchases,
  qty integer NOT NULL,
  unit_cost integer NOT NULL,
  previous_stock bigint NOT NULL,
  previous_cost integer,
  -- The last count that previous_stock is based on.
  counted_at timestamptz,
  UNIQUE (purchase_id, product_id)
);

CREATE INDEX stock_receipts_product_index ON stock_receipts (product_id, id);

CREATE TYPE stock_move_reason AS ENUM (
  'sale', 'adjust', 'void', 'allowance', 'purchase', 'count', 'transfer', 'opening', 'import'
);

-- Append-only. products.stock is the sum of the product's deltas.
CREATE TABLE stock_moves (
  id bigint GENERATED ALWAYS AS IDENTITY,
  product_id uuid NOT NULL REFERENCES products,
  delta bigint NOT NULL CHECK (delta <> 0),
  reason stock_move_reason NOT NULL,
  note text,
  user_id uuid NOT NULL REFERENCES users,
  -- When the goods moved. For an offline sale this precedes the insert.
  at timestamptz NOT NULL,
  invoice_id uuid REFERENCES invoices,
  -- The adjustment, purchase, stock count or stock transfer, as reason indicates.
  document_id uuid,
  PRIMARY KEY (product_id, at, id)
);

CREATE UNIQUE INDEX stock_moves_adjustment_index ON stock_moves (product_id, document_id)
  WHERE reason = 'adjust';
