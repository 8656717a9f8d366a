// `npm run dev`: migrates the database, then runs every development process until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import which from 'which';

const PORTS = {
  API_PORT: Number(process.env.API_PORT ?? 8000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
};
const PYTHON = 'poetry -C server run python';
const PREVIEW_URL = `http://localhost:${PORTS.PREVIEW_PORT}`;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

async function checkPrerequisites(): Promise<void> {
  if (!which.sync('poetry', { nothrow: true })) {
    exitWithMessage(
      'Poetry is not on PATH. Install Poetry 2, then run: poetry -C server install',
    );
  }
  if (
    !existsSync('server/.venv') ||
    spawnSync(`${PYTHON} -c "import fastapi"`, { shell: true }).status !== 0
  ) {
    exitWithMessage(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      exitWithMessage(
        `Port ${port} is in use. Stop its process or set ${name}.`,
      );
    }
  }
}

/** The migration explains in one line when PostgreSQL is unreachable. */
function migrateDatabase(): void {
  if (
    spawnSync(`${PYTHON} -m dev.database`, { shell: true, stdio: 'inherit' })
      .status !== 0
  ) {
    process.exit(1);
  }
}

function printAddresses(): void {
  console.log(`
  Preview  ${PREVIEW_URL}
  API      http://127.0.0.1:${PORTS.API_PORT}
  Metro    http://localhost:${PORTS.METRO_PORT}  (for npm run ios, npm run android)
`);
}

/** Requests the preview's bundle, so that it is built before a browser asks for it. */
async function warmPreviewBundle(): Promise<void> {
  const bundleUrl = `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true&minify=false`;
  while (!(await fetch(bundleUrl, { method: 'HEAD' }).catch(() => null))) {
    await sleep(1000);
  }
  printAddresses();
}

async function startDevelopment(): Promise<void> {
  await checkPrerequisites();
  migrateDatabase();
  printAddresses();
  const { result } = concurrently(
    [
      { name: 'api', command: `${PYTHON} -m dev.main` },
      { name: 'worker', command: `${PYTHON} -m dev.worker` },
      {
        name: 'metro',
        command: `react-native start --no-interactive --config dev/metro.phone.config.js --port ${PORTS.METRO_PORT}`,
      },
      {
        name: 'preview',
        // Not `react-native start`, which answers `/` with a page of its own.
        command: `metro serve --config dev/metro.preview.config.js --host 127.0.0.1 --port ${PORTS.PREVIEW_PORT}`,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefix: 'name' },
  );
  warmPreviewBundle();
  await result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

startDevelopment();
