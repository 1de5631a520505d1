// Entry point of the child process that parseInChildProcess starts.

// Bounds what the server receives: 20,000 rows of 100 columns.
const MAX_CELL_COUNT = 2_000_000;

async function parseFile(request) {
  // Loading only the parser in use shortens the process's start.
  if (request.format === 'csv') return (await import('./parseCsv.js')).parseCsv(request);
  return (await import('./parseWorkbook.js')).parseWorkbook(request);
}

function countCells({ sheets = [] }) {
  return sheets.flat().reduce((cellCount, row) => cellCount + row.values.length, 0);
}

process.on('message', async (request) => {
  const result = await parseFile(request);
  process.send(
    countCells(result) > MAX_CELL_COUNT ? { errorCode: 'FILE_CONTENT_TOO_LARGE' } : result,
  );
});
