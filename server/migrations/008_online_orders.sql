-- Up Migration

CREATE TABLE order_imports (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  file_name text NOT NULL,
  ignored_headers text[] NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX order_imports_store_index ON order_imports (store_id, sequence);

-- The parsed orders of a file. Neither the file nor its recipient columns are stored.
CREATE TABLE imported_orders (
  import_id uuid NOT NULL REFERENCES order_imports ON DELETE CASCADE,
  order_key text NOT NULL,
  row_number integer NOT NULL,
  content jsonb NOT NULL,
  PRIMARY KEY (import_id, order_key)
);

-- order_key is the order number without case and leading zeros, which a spreadsheet may change.
CREATE TABLE order_invoices (
  store_id uuid NOT NULL REFERENCES stores,
  order_key text NOT NULL,
  invoice_id uuid NOT NULL UNIQUE REFERENCES invoices,
  -- stores.collects_shipping when the invoice was issued.
  includes_shipping boolean NOT NULL,
  PRIMARY KEY (store_id, order_key)
);

-- Buyer fields that the owner entered. They apply to every file whose own are still replaced_buyer.
CREATE TABLE order_buyers (
  store_id uuid NOT NULL REFERENCES stores,
  order_key text NOT NULL,
  replaced_buyer jsonb NOT NULL,
  buyer jsonb NOT NULL,
  PRIMARY KEY (store_id, order_key)
);

CREATE TABLE order_item_links (
  store_id uuid NOT NULL,
  item_key text NOT NULL,
  product_id uuid NOT NULL,
  PRIMARY KEY (store_id, item_key),
  FOREIGN KEY (store_id, product_id) REFERENCES products (store_id, id)
);
