import { queryRows } from '../db/query.js';
import { ATTEMPT_FILE_NAME_LENGTH } from './turnkeyFiles.js';

const PLATFORM_CODE_PATTERN = /\[(E\d{4})\]/;

const LOGGED_FILES_SQL = `
  SELECT right(detail.filename, ${ATTEMPT_FILE_NAME_LENGTH}) AS file_name,
         seqno, subseqno, message.uuid, message.status
  FROM turnkey_message_log_detail detail
  JOIN turnkey_message_log message USING (seqno, subseqno)
  WHERE detail.task = 'UpCast' AND message.in_out_bound = 'O'
    AND right(detail.filename, ${ATTEMPT_FILE_NAME_LENGTH}) = ANY ($1::text[])`;

// An event is matched by the message's own key, or else by the uuid of its package. The platform's
// refusal (-022) of another file in that package says nothing about this one.
const RESULTS_SQL = `
  SELECT message.file_name, message.status, event.errorcode AS turnkey_code, event.error_message
  FROM (${LOGGED_FILES_SQL}) message
  LEFT JOIN LATERAL (
    SELECT errorcode,
           concat(message1, message2, message3, message4, message5, message6) AS error_message
    FROM turnkey_sysevent_log
    WHERE message.status = 'E' AND errorcode <> ''
      AND ((seqno, subseqno) = (message.seqno, message.subseqno)
           OR (uuid = message.uuid AND (errorcode <> '-022' OR coalesce(seqno, '') = '')))
    ORDER BY (seqno, subseqno) IS NOT DISTINCT FROM (message.seqno, message.subseqno) DESC,
             eventdts DESC
    LIMIT 1
  ) event ON true
  WHERE message.status IN ('C', 'E')`;

/** Returns those of `fileNames` that Turnkey has logged, with any status. */
export async function findLoggedFileNames(db, fileNames) {
  const rows = await queryRows(db, LOGGED_FILES_SQL, [fileNames], { prepare: false });
  return rows.map((row) => row.fileName);
}

/**
 * Returns `{ fileName, isAccepted, errorCode, errorMessage }` for each of `fileNames` that ended as
 * accepted (C) or in error (E). A file that is not logged yet, processing (P), sent (G) or
 * interrupted (I) has no result. `errorCode` is the platform's code if there is one, else Turnkey's.
 */
export async function findResults(db, fileNames) {
  const rows = await queryRows(db, RESULTS_SQL, [fileNames], { prepare: false });
  return rows.map(({ fileName, status, turnkeyCode, errorMessage }) => ({
    fileName,
    isAccepted: status === 'C',
    errorCode: errorMessage?.match(PLATFORM_CODE_PATTERN)?.[1] ?? turnkeyCode,
    errorMessage,
  }));
}
