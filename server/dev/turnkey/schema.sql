-- The columns of Turnkey's log tables that the gateway reads.
CREATE TABLE IF NOT EXISTS turnkey_message_log (
  seqno varchar(8),
  subseqno varchar(5),
  uuid varchar(40),
  message_type varchar(10),
  status varchar(5),
  in_out_bound varchar(1),
  message_dts varchar(17),
  PRIMARY KEY (seqno, subseqno)
);

CREATE TABLE IF NOT EXISTS turnkey_message_log_detail (
  seqno varchar(8),
  subseqno varchar(5),
  task varchar(30),
  status varchar(5),
  filename varchar(300),
  uuid varchar(40),
  process_dts varchar(17),
  PRIMARY KEY (seqno, subseqno, task)
);

CREATE TABLE IF NOT EXISTS turnkey_sysevent_log (
  eventdts varchar(17),
  seqno varchar(8),
  subseqno varchar(5),
  errorcode varchar(4),
  uuid varchar(40),
  message1 varchar(100),
  message2 varchar(100),
  message3 varchar(100),
  message4 varchar(100),
  message5 varchar(100),
  message6 varchar(100)
);

-- The indexes that docs/uploads.md asks the operator to add.
CREATE INDEX IF NOT EXISTS palmtill_file_name ON turnkey_message_log_detail (right(filename, 39));
CREATE INDEX IF NOT EXISTS palmtill_event_seqno ON turnkey_sysevent_log (seqno, subseqno);
CREATE INDEX IF NOT EXISTS palmtill_event_uuid ON turnkey_sysevent_log (uuid);

-- The simulated platform's own record.
CREATE TABLE IF NOT EXISTS accepted_messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  document_key text NOT NULL,
  upload_id bigint,
  message_type text NOT NULL,
  seller_tax_id text NOT NULL,
  document_number text NOT NULL,
  xml text NOT NULL
);

CREATE INDEX IF NOT EXISTS accepted_messages_document_key ON accepted_messages (document_key);
