-- Up Migration

CREATE TABLE shifts (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  user_id uuid NOT NULL REFERENCES users,
  device_id uuid NOT NULL REFERENCES devices,
  opened_at timestamptz NOT NULL,
  opening_float integer NOT NULL CHECK (opening_float >= 0),
  closed_at timestamptz,
  counted_cash integer CHECK (counted_cash >= 0),
  CHECK ((closed_at IS NULL) = (counted_cash IS NULL))
);

CREATE UNIQUE INDEX shifts_open_key ON shifts (store_id, user_id, device_id) WHERE closed_at IS NULL;
CREATE INDEX shifts_history_index ON shifts (store_id, opened_at DESC, id DESC);

-- Cash put into the drawer or taken out of it, other than for a sale.
CREATE TABLE cash_moves (
  id uuid PRIMARY KEY,
  shift_id uuid NOT NULL REFERENCES shifts,
  direction text NOT NULL CHECK (direction IN ('in', 'out')),
  amount integer NOT NULL CHECK (amount > 0),
  reason text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL
);

CREATE INDEX cash_moves_shift_index ON cash_moves (shift_id);
