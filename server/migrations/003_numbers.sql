-- Up Migration

-- Lets the exclusion constraints below compare uuid and text columns for equality.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE number_ranges (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  period text NOT NULL CHECK (period ~ '^[0-9]{4}(01|03|05|07|09|11)$'),
  prefix text NOT NULL CHECK (prefix ~ '^[A-Z]{2}$'),
  start_number integer NOT NULL CHECK (start_number >= 0),
  end_number integer NOT NULL CHECK (end_number BETWEEN start_number AND 99999999),
  created_at timestamptz NOT NULL,
  EXCLUDE USING gist (
    store_id WITH =, period WITH =, prefix WITH =, int4range(start_number, end_number + 1) WITH &&
  )
);

CREATE INDEX number_ranges_store_period ON number_ranges (store_id, period);

-- An invoice updates only its block's row, so the phones of one store never wait for each other.
CREATE TABLE number_blocks (
  id uuid PRIMARY KEY,
  range_id uuid NOT NULL REFERENCES number_ranges ON DELETE CASCADE,
  -- NULL for numbers that the server issued itself, or withheld after a restore.
  device_id uuid REFERENCES devices,
  start_number integer NOT NULL,
  -- A return shortens the block, to start_number - 1 if it is unused. The empty row stays, so that
  -- a late duplicate of the reserve request cannot reserve again.
  end_number integer NOT NULL,
  issued_numbers integer[] NOT NULL DEFAULT '{}',
  unissued_count integer NOT NULL CHECK (unissued_count >= 0)
    GENERATED ALWAYS AS (end_number - start_number + 1 - cardinality(issued_numbers)) STORED,
  reserved_at timestamptz NOT NULL,
  EXCLUDE USING gist (range_id WITH =, int4range(start_number, end_number + 1) WITH &&)
) WITH (fillfactor = 50);

CREATE INDEX number_blocks_range ON number_blocks (range_id, start_number);
CREATE INDEX number_blocks_device ON number_blocks (device_id, start_number);

-- How many unreserved numbers the server still needs for a run that spans several transactions.
CREATE TABLE number_holds (
  store_id uuid NOT NULL REFERENCES stores,
  period text NOT NULL,
  number_count integer NOT NULL CHECK (number_count >= 0),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (store_id, period)
);
