-- Up Migration

CREATE TABLE categories (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 30),
  -- normalizeSearchText(name)
  name_key text NOT NULL,
  sort integer NOT NULL,
  -- Selects the category's tint. Unlike sort, it never changes.
  tone_index integer NOT NULL,
  CONSTRAINT categories_name_unique UNIQUE (store_id, name_key)
);

-- A photo belongs to the owner, so that the stores of a chain share one copy.
CREATE TABLE product_photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX product_photos_owner ON product_photos (owner_id);

-- A deleted product stays as an inactive row, because an offline phone may still deliver its sale.
-- No index covers stock or change_xid, and pages keep free space, so a sale is a HOT update.
CREATE TABLE products (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  category_id uuid REFERENCES categories ON DELETE SET NULL,
  chain_product_id uuid NOT NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
  barcode text,
  -- normalizeBarcode(barcode)
  barcode_key text,
  sku text,
  -- normalizeSku(sku)
  sku_key text,
  price integer NOT NULL CHECK (price >= 0),
  cost integer CHECK (cost >= 0),
  stock bigint NOT NULL DEFAULT 0,
  track_stock boolean NOT NULL DEFAULT true,
  tax_exempt boolean NOT NULL DEFAULT false,
  photo_id uuid REFERENCES product_photos,
  active boolean NOT NULL DEFAULT true,
  updated_at timestamptz NOT NULL,
  -- The transaction that last wrote the row. The delta sync compares it with a snapshot.
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  UNIQUE (store_id, id),
  CONSTRAINT products_active_has_category CHECK (category_id IS NOT NULL OR NOT active)
) WITH (fillfactor = 80);

CREATE UNIQUE INDEX products_barcode_unique ON products (store_id, barcode_key)
  WHERE active AND barcode_key IS NOT NULL;
CREATE UNIQUE INDEX products_sku_unique ON products (store_id, sku_key)
  WHERE active AND sku_key IS NOT NULL;
CREATE UNIQUE INDEX products_chain_unique ON products (chain_product_id, store_id) WHERE active;
CREATE INDEX products_category ON products (category_id);
CREATE INDEX products_photo ON products (photo_id) WHERE photo_id IS NOT NULL;

CREATE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid := pg_current_xact_id();
  RETURN NEW;
END;
$$;

CREATE TRIGGER products_set_change_xid BEFORE UPDATE ON products
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();

-- The result of each applied import, which a repeated request receives again.
CREATE TABLE product_imports (
  store_id uuid NOT NULL REFERENCES stores,
  id uuid NOT NULL,
  counts jsonb NOT NULL,
  imported_at timestamptz NOT NULL,
  PRIMARY KEY (store_id, id)
);
