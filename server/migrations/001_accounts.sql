-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  google_subject text NOT NULL UNIQUE,
  email text NOT NULL CHECK (email = lower(email)),
  name text NOT NULL,
  created_at timestamptz NOT NULL
);

-- One installation of the app. installation_id proves ownership of the device's number blocks, so
-- no response contains it.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  installation_id uuid NOT NULL UNIQUE,
  name text NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  device_id uuid NOT NULL REFERENCES devices,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_device_id_index ON sessions (device_id);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE stores (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  tax_id text NOT NULL CHECK (tax_id ~ '^[0-9]{8}$'),
  tax_type text NOT NULL CHECK (tax_type IN ('taxable', 'zero')),
  printer_type text NOT NULL DEFAULT 'none' CHECK (printer_type IN ('none', 'bluetooth')),
  printer_address text,
  low_stock_threshold integer NOT NULL DEFAULT 5 CHECK (low_stock_threshold >= 0),
  cashier_can_void boolean NOT NULL DEFAULT false,
  registered_name text,
  address text,
  person_in_charge text,
  telephone text,
  customs_clearance_mark text CHECK (customs_clearance_mark IN ('1', '2')),
  zero_tax_rate_reason text CHECK (zero_tax_rate_reason ~ '^7[1-9]$'),
  qr_key text CHECK (qr_key ~ '^[0-9A-F]{32}$'),
  -- Null until the first import of online orders has asked.
  collects_shipping boolean,
  created_at timestamptz NOT NULL
);

CREATE INDEX stores_owner_id_index ON stores (owner_id);

-- A removed member keeps the row, because invoices issued before removed_at are still accepted.
CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  store_id uuid NOT NULL REFERENCES stores,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'cashier')),
  email text NOT NULL,
  removed_at timestamptz CHECK (removed_at IS NULL OR role = 'cashier'),
  UNIQUE (store_id, user_id)
);

CREATE INDEX members_user_id_index ON members (user_id);

-- The devices that have opened a store, each with the member who used it last.
CREATE TABLE store_devices (
  store_id uuid NOT NULL REFERENCES stores,
  device_id uuid NOT NULL REFERENCES devices,
  user_id uuid NOT NULL REFERENCES users,
  last_sync_at timestamptz NOT NULL,
  revoked_at timestamptz,
  PRIMARY KEY (store_id, device_id)
);

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  email text NOT NULL,
  -- normalizeEmail(email), which the address of the accepting Google account must share.
  email_key text NOT NULL,
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  -- Null until the mail server has accepted the message with the current code.
  sent_at timestamptz,
  accepted_by uuid REFERENCES users
);

CREATE UNIQUE INDEX invites_open_email_index ON invites (email_key, store_id)
  WHERE accepted_by IS NULL;
CREATE INDEX invites_store_id_index ON invites (store_id);
