import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { parseEnv } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../src/config.js';
import { createTestDatabase } from '../support/database.js';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);
const EXAMPLE_ENVIRONMENT = parseEnv(
  readFileSync(new URL('.env.example', SERVER_DIRECTORY), 'utf8'),
);

describe('readConfig', () => {
  test('accepts .env.example and listens on loopback by default', () => {
    expect(readConfig(EXAMPLE_ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', port: 3000 });
  });

  test("removes the public URL's trailing slash", () => {
    const config = readConfig({ ...EXAMPLE_ENVIRONMENT, PUBLIC_URL: 'https://pos.example.com/' });

    expect(config.publicUrl).toBe('https://pos.example.com');
  });

  test.each([
    [{ DATABASE_URL: undefined }, 'DATABASE_URL must be a postgres:// URL'],
    [{ GOOGLE_CLIENT_ID: '' }, 'GOOGLE_CLIENT_ID must be set'],
    [{ PUBLIC_URL: 'http://pos.example.com' }, 'PUBLIC_URL must be an https:// URL'],
    [{ SMTP_URL: 'imap://user:secret@example.com' }, 'SMTP_URL must be an smtp:// or smtps:// URL'],
    [{ PORT: '80a' }, 'PORT must be an integer from 0 to 65535'],
  ])('refuses %j without repeating the value', (overrides, expectedCause) => {
    expect(() => readConfig({ ...EXAMPLE_ENVIRONMENT, ...overrides })).toThrow(
      new Error(`Invalid configuration: ${expectedCause}. See .env.example.`),
    );
  });
});

describe('src/main.js', () => {
  function spawnServer(environment) {
    const child = spawn(process.execPath, ['--preserve-symlinks', 'src/main.js'], {
      cwd: SERVER_DIRECTORY,
      env: environment,
    });
    onTestFinished(() => child.kill());
    return child;
  }

  function createTemporaryDirectory() {
    const directory = mkdtempSync(join(tmpdir(), 'palmtill-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    return directory;
  }

  /** Rejects with the server's error output if it exits before it listens. */
  async function waitForPort(child) {
    const errorOutput = readText(child.stderr);
    for await (const line of createInterface(child.stdout)) {
      const { msg, port } = JSON.parse(line);
      if (msg === 'Listening') return port;
    }
    throw new Error(`The server exited during start-up: ${await errorOutput}`);
  }

  test('exits with one line when it has no configuration', async () => {
    const child = spawnServer({});

    const [output, [exitCode]] = await Promise.all([readText(child.stderr), once(child, 'exit')]);

    expect(output).toMatch(/^Invalid configuration: DATABASE_URL [^\n]+\n$/);
    expect(exitCode).toBe(1);
  });

  test('serves requests until SIGTERM, then exits with status 0', async () => {
    const databaseUrl = await createTestDatabase();
    const child = spawnServer({
      ...EXAMPLE_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      TURNKEY_DATABASE_URL: databaseUrl,
      TURNKEY_DIRECTORY: createTemporaryDirectory(),
      PORT: '0',
    });
    const response = await fetch(`http://127.0.0.1:${await waitForPort(child)}/health`);

    child.kill('SIGTERM');

    expect(response.status).toBe(200);
    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});
