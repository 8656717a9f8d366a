"""Runs the development API and Celery workers as real processes."""

import asyncio
import inspect
import os
import signal
import socket
import subprocess
import sys
import tempfile
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx2

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 90


@dataclass
class ServerProcess:
    process: subprocess.Popen
    log_path: Path

    def read_log(self):
        return self.log_path.read_text()

    def kill(self):
        """Send SIGKILL to the process and its children."""
        if self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    async def wait_for_log(self, text):
        await wait_until(lambda: text in self.read_log() or self.process.poll() is not None)
        assert text in self.read_log()


async def wait_until(condition):
    """Poll `condition`, a function or a coroutine function, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = await condition() if inspect.iscoroutinefunction(condition) else condition()
            if result:
                return result
            await asyncio.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_module(arguments, database_url, **variables):
    """Run `python -m <arguments>` until the block ends. pytest shows its log on failure."""
    with tempfile.NamedTemporaryFile() as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "DATABASE_URL": database_url, "CELERY_BROKER_URL": "", **variables},
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
        server = ServerProcess(process, Path(log_file.name))
        try:
            yield server
        finally:
            server.kill()
            print(server.read_log())


@asynccontextmanager
async def run_api(database_url, **variables):
    """Run the development API on a free port, and yield an HTTP client for it."""
    port = find_free_port()
    variables |= {"API_HOST": "127.0.0.1", "API_PORT": str(port)}
    with run_module(["dev.main"], database_url, **variables) as server:
        await server.wait_for_log("Uvicorn running")
        base_url = f"http://127.0.0.1:{port}"
        async with httpx2.AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS) as client:
            yield client


@asynccontextmanager
async def run_worker(database_url, **variables):
    """Run a development worker without beat, and yield its ServerProcess."""
    arguments = ["celery", "--app=dev.worker:worker", "worker", "--pool=solo", "--loglevel=INFO"]
    with run_module(arguments, database_url, **variables) as server:
        await server.wait_for_log("ready.")
        yield server
