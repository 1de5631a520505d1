-- Up Migration

CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  -- The cashier who issued it, who can differ from the member who synced it.
  user_id uuid NOT NULL REFERENCES users,
  shift_id uuid,
  issued_at timestamptz NOT NULL,
  period text NOT NULL,
  number text COLLATE "C" NOT NULL,
  random_code text NOT NULL,
  tax_type text NOT NULL CHECK (tax_type IN ('taxable', 'zero')),
  customs_clearance_mark text,
  zero_tax_rate_reason text,
  subtotal integer NOT NULL,
  discount integer NOT NULL CHECK (discount >= 0),
  discount_percent numeric,
  tax_amount integer NOT NULL,
  total integer NOT NULL CHECK (total >= 1 AND total = subtotal - discount),
  buyer_tax_id text,
  carrier text,
  donation_code text,
  payment_method text NOT NULL CHECK (payment_method IN ('cash', 'card', 'mobile', 'transfer')),
  cash_received integer,
  order_number text,
  print_count integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'issued' CHECK (status IN ('issued', 'voided')),
  -- Of the invoice as issued, so that a repeated request still matches after a buyer correction.
  content_hash bytea NOT NULL
);

-- Reversed, so that the same index finds a number by its last digits.
CREATE UNIQUE INDEX invoices_number_unique ON invoices (store_id, reverse(number), period)
  INCLUDE (number, issued_at, id);
CREATE UNIQUE INDEX invoices_order_number_unique ON invoices (store_id, order_number)
  WHERE order_number IS NOT NULL AND status = 'issued';

CREATE INDEX invoices_issued_at_index ON invoices (store_id, issued_at, number);
CREATE INDEX invoices_total_index ON invoices (store_id, total, issued_at, number);
CREATE INDEX invoices_buyer_tax_id_index ON invoices (store_id, buyer_tax_id, issued_at, number)
  WHERE buyer_tax_id IS NOT NULL;
CREATE INDEX invoices_carrier_index ON invoices (store_id, carrier, issued_at, number)
  WHERE carrier IS NOT NULL;
CREATE INDEX invoices_order_search_index ON invoices (store_id, upper(order_number))
  WHERE order_number IS NOT NULL;
CREATE INDEX invoices_shift_index ON invoices (shift_id) WHERE shift_id IS NOT NULL;

CREATE TABLE invoice_lines (
  invoice_id uuid NOT NULL REFERENCES invoices,
  -- The line's 1-based position in its invoice.
  id integer NOT NULL,
  product_id uuid REFERENCES products,
  name text NOT NULL,
  qty integer NOT NULL CHECK (qty >= 1),
  unit_price integer NOT NULL,
  amount integer NOT NULL CHECK (amount >= 0),
  tax_exempt boolean NOT NULL,
  -- The line's shares of the invoice's total and tax.
  discounted_amount integer NOT NULL,
  tax_amount integer NOT NULL,
  -- products.cost when the sale was stored. Only reports read it.
  unit_cost integer,
  PRIMARY KEY (invoice_id, id)
);

CREATE TABLE void_records (
  invoice_id uuid PRIMARY KEY REFERENCES invoices,
  -- Chosen by the phone. It tells a repeated request from a second void.
  id uuid NOT NULL,
  store_id uuid NOT NULL REFERENCES stores,
  reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 20),
  at timestamptz NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  shift_id uuid
);

CREATE INDEX void_records_shift_index ON void_records (shift_id) WHERE shift_id IS NOT NULL;

CREATE TABLE allowances (
  id uuid PRIMARY KEY,
  invoice_id uuid NOT NULL REFERENCES invoices,
  store_id uuid NOT NULL REFERENCES stores,
  number text NOT NULL,
  at timestamptz NOT NULL,
  -- Tax included.
  amount integer NOT NULL CHECK (amount >= 1),
  tax_amount integer NOT NULL CHECK (tax_amount BETWEEN 0 AND amount),
  -- [{ lineId, productId, name, qty, amount, taxAmount, taxType }]
  lines jsonb NOT NULL,
  status text NOT NULL DEFAULT 'issued' CHECK (status IN ('issued', 'voided')),
  user_id uuid NOT NULL REFERENCES users,
  shift_id uuid,
  UNIQUE (invoice_id, number)
);

CREATE INDEX allowances_at_index ON allowances (store_id, at);
CREATE INDEX allowances_shift_index ON allowances (shift_id) WHERE shift_id IS NOT NULL;

CREATE TABLE allowance_voids (
  allowance_id uuid PRIMARY KEY REFERENCES allowances,
  id uuid NOT NULL,
  store_id uuid NOT NULL REFERENCES stores,
  reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 20),
  at timestamptz NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  shift_id uuid
);

CREATE INDEX allowance_voids_shift_index ON allowance_voids (shift_id) WHERE shift_id IS NOT NULL;

-- Reports read the two roll-ups below. Each document updates them in its own transaction.
-- Days and hours are Taipei time. Invoices and voids count at the time of issue, and allowances at
-- their own time. Free space in each page keeps the updates HOT.
CREATE TABLE hourly_sales (
  store_id uuid NOT NULL REFERENCES stores,
  day date NOT NULL,
  hour smallint NOT NULL,
  payment_method text NOT NULL,
  invoice_count integer NOT NULL DEFAULT 0,
  sales_total bigint NOT NULL DEFAULT 0,
  tax_total bigint NOT NULL DEFAULT 0,
  void_count integer NOT NULL DEFAULT 0,
  void_total bigint NOT NULL DEFAULT 0,
  allowance_count integer NOT NULL DEFAULT 0,
  allowance_total bigint NOT NULL DEFAULT 0,
  allowance_tax_total bigint NOT NULL DEFAULT 0,
  -- Over lines with a cost: the discounted amount, minus tax, minus cost, net of allowances.
  gross_profit bigint NOT NULL DEFAULT 0,
  -- The part of sales_total whose lines have no cost.
  uncosted_sales_total bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (store_id, day, hour, payment_method)
) WITH (fillfactor = 90);

CREATE TABLE daily_product_sales (
  store_id uuid NOT NULL REFERENCES stores,
  day date NOT NULL,
  product_id uuid NOT NULL REFERENCES products,
  qty bigint NOT NULL,
  sales_total bigint NOT NULL,
  PRIMARY KEY (store_id, day, product_id)
) WITH (fillfactor = 90);
