-- Up Migration

-- Declared from least to most advanced, so that min() summarizes several messages.
CREATE TYPE upload_state AS ENUM ('failed', 'pending', 'uploaded');

-- One row per message to the government platform.
CREATE TABLE uploads (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  message_type text NOT NULL
    CHECK (message_type IN ('F0401', 'F0501', 'G0401', 'G0501', 'E0402')),
  -- An invoice (F), an allowance (G) or an unused-number report (E).
  document_id uuid NOT NULL,
  -- Messages with the same invoice_id are sent one at a time, in id order.
  invoice_id uuid,
  document_at timestamptz NOT NULL,
  state upload_state NOT NULL DEFAULT 'pending',
  -- NULL while an attempt is open, after acceptance, and while a failure waits for Retry.
  next_attempt_at timestamptz DEFAULT '-infinity',
  -- The file of the open attempt, whose result Turnkey has not given yet.
  file_name text,
  -- When that file was first found in neither Turnkey's directories nor its log.
  file_missing_since timestamptz,
  failure_count integer NOT NULL DEFAULT 0,
  -- An attempt ended in a network error or a lost file, so the platform may hold the document.
  has_unknown_outcome boolean NOT NULL DEFAULT false,
  error_code text,
  error_message text,
  -- The owner resolved this failure with the tax office. It stays failed, but raises no alert.
  settled_at timestamptz CHECK (settled_at IS NULL OR state = 'failed'),
  settled_by uuid REFERENCES users,
  UNIQUE (document_id, message_type),
  CHECK (file_name IS NULL OR next_attempt_at IS NULL),
  CHECK (state <> 'uploaded' OR (file_name IS NULL AND next_attempt_at IS NULL))
);

CREATE INDEX uploads_due_index ON uploads (next_attempt_at, id) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX uploads_open_index ON uploads (id) WHERE file_name IS NOT NULL;
CREATE INDEX uploads_unsent_index ON uploads (store_id, invoice_id, id) WHERE state <> 'uploaded';
CREATE INDEX uploads_uploaded_index ON uploads (store_id, document_at) WHERE state = 'uploaded';

-- The content of one E0402: the unused numbers in one segment of a range.
CREATE TABLE unused_number_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  range_id uuid NOT NULL REFERENCES number_ranges,
  segment_start integer NOT NULL,
  -- [{ "start": 1413, "end": 1449 }]
  intervals jsonb NOT NULL,
  unused_count integer NOT NULL,
  -- The platform may hold an earlier report of this segment.
  is_correction boolean NOT NULL,
  UNIQUE (range_id, segment_start)
);
