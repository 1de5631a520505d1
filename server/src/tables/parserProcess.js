// Entry point of the child process that parseInChildProcess starts.

// Bounds what the server process receives, over all sheets.
const MAX_TOTAL_CELL_COUNT = 2_000_000;

async function parseFile(request) {
  // Loading only the parser in use shortens the process's start.
  if (request.format === 'csv') return (await import('./parseCsv.js')).parseCsv(request);
  return (await import('./parseWorkbook.js')).parseWorkbook(request);
}

function limitResult(result) {
  const rows = result.sheets?.flat() ?? [];
  const cellCount = rows.reduce((count, row) => count + row.values.length, 0);
  return cellCount > MAX_TOTAL_CELL_COUNT ? { errorCode: 'FILE_CONTENT_TOO_LARGE' } : result;
}

process.on('message', async (request) => process.send(limitResult(await parseFile(request))));
