// Entry point of the child process that parseInChildProcess starts.

// These bound what the server receives, over all sheets. A table's own row limit is checked there.
const MAX_TOTAL_ROW_COUNT = 150_000;
const MAX_TOTAL_CELL_COUNT = 2_000_000;

async function parseFile(request) {
  // Loading only the parser in use shortens the process's start.
  if (request.format === 'csv') return (await import('./parseCsv.js')).parseCsv(request);
  return (await import('./parseWorkbook.js')).parseWorkbook(request);
}

function limitResult(result) {
  const rows = result.sheets?.flat() ?? [];
  if (rows.length > MAX_TOTAL_ROW_COUNT) return { errorCode: 'FILE_TOO_MANY_ROWS' };
  const cellCount = rows.reduce((count, row) => count + row.values.length, 0);
  return cellCount > MAX_TOTAL_CELL_COUNT ? { errorCode: 'FILE_CONTENT_TOO_LARGE' } : result;
}

process.on('message', async (request) => process.send(limitResult(await parseFile(request))));
