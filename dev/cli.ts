import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import sirv from 'sirv';

const USAGE = `Usage: tsx dev/cli.ts <command> [--port N]
  start     Serve the app with Fast Refresh
  preview   Build the production bundle, then serve it`;
const DEFAULT_PORT = '8081';
const MAX_PORT = 65_535;
const LOOPBACK_ADDRESS = '127.0.0.1';

const devDirectory = __dirname;
const modulesDirectory = join(devDirectory, '..', 'node_modules');
const outputDirectory = join(devDirectory, 'dist');

/** The database worker loads these files directly, outside the bundle. */
function copySqliteFiles(): void {
  for (const fileName of ['index.mjs', 'sqlite3.wasm']) {
    cpSync(
      join(modulesDirectory, '@sqlite.org/sqlite-wasm/dist', fileName),
      join(devDirectory, 'public/vendor/sqlite', fileName),
    );
  }
}

async function runExpo(expoArguments: string[]): Promise<void> {
  const expoCliPath = join(modulesDirectory, 'expo/bin/cli');
  const child = spawn(process.execPath, [expoCliPath, ...expoArguments], {
    cwd: devDirectory,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      // Metro cannot serve a lazy bundle whose source is outside this project root.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const stopChild = (): void => void child.kill();
  process.once('SIGTERM', stopChild);
  const [exitCode] = await once(child, 'exit');
  process.off('SIGTERM', stopChild);
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}

/** Expo would skip the server without an error when its port is taken. */
async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(`Port ${port} is not available. Pick another: npm run dev -- --port N`, {
      cause: error,
    });
  }
  await once(server.close(), 'close');
}

function printAddress(port: number): void {
  console.log(`\nOhAlso: http://localhost:${port}\n`);
}

async function startDevServer(port: number): Promise<void> {
  printAddress(port);
  await runExpo(['start', '--localhost', '--port', String(port)]);
}

async function startPreviewServer(port: number): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const server = createServer(sirv(outputDirectory, { etag: true }));
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  printAddress(port);
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { port: { type: 'string', default: DEFAULT_PORT } },
  });
  const [command] = positionals;
  if (positionals.length !== 1 || (command !== 'start' && command !== 'preview')) {
    throw new Error(USAGE);
  }
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`--port must be an integer from 1 to ${MAX_PORT}, received "${values.port}"`);
  }

  await assertPortIsFree(port);
  copySqliteFiles();
  await (command === 'start' ? startDevServer(port) : startPreviewServer(port));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
