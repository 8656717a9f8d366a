import { type APIRequestContext, expect } from '@playwright/test';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { promisify } from 'node:util';
import config from '../../../playwright.config';

/** The API that all tests share. */
export const API_URL = new URL(config.webServer[0].url).origin;

const PYTHON_ARGUMENTS = ['-C', 'server', 'run', 'python', '-m'];

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts an API with a database of its own, for a test that would disturb the shared one. */
export async function startIsolatedApi(request: APIRequestContext) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = { ...process.env, API_PORT: String(port) };
  const apiProcess = spawn('poetry', [...PYTHON_ARGUMENTS, 'dev.test_server'], {
    env,
    stdio: 'ignore',
  });
  const exited = once(apiProcess, 'exit');

  const runBackupCommand = (command: string) =>
    promisify(execFile)(
      'poetry',
      [...PYTHON_ARGUMENTS, 'dev.test_backup', command],
      { env },
    );

  return {
    url,
    runBackupCommand,
    waitUntilHealthy: () =>
      expect(async () =>
        expect(await request.get(`${url}/health`)).toBeOK(),
      ).toPass({ intervals: [250] }),
    async stop() {
      apiProcess.kill();
      await exited;
      await runBackupCommand('drop');
    },
  };
}
