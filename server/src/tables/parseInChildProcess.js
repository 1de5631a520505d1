import { fork } from 'node:child_process';

const PARSER_URL = new URL('./parserProcess.js', import.meta.url);
const HEAP_LIMIT_MB = 384;
const TIMEOUT_MS = 30_000;

/** Parses a file under a heap limit and a timeout. Resolves to `{ sheets }` or `{ errorCode }`. */
export function parseInChildProcess(request) {
  return new Promise((resolve, reject) => {
    const parser = fork(PARSER_URL, {
      execArgv: ['--preserve-symlinks', `--max-old-space-size=${HEAP_LIMIT_MB}`],
      env: {},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: TIMEOUT_MS,
    });
    parser.once('message', (result) => {
      resolve(result);
      parser.kill();
    });
    parser.once('exit', (exitCode, signal) => {
      if (signal) resolve({ errorCode: 'FILE_CONTENT_TOO_LARGE' });
      else reject(new Error(`The parser process exited with code ${exitCode}`));
    });
    parser.on('error', reject);
    parser.send(request);
  });
}
