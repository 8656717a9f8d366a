"""Runs the server's modules as child processes, for tests and benchmarks."""

import asyncio
import inspect
import os
import signal
import socket
import subprocess
import sys
import tempfile
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Any

SERVER_DIRECTORY = Path(__file__).parent.parent
TIMEOUT_SECONDS = 90
# The least that `firmday.main` starts with. Every service address is a loopback one.
PRODUCTION_VARIABLES = {
    "TOKEN_SECRET": "0123456789abcdef0123456789abcdef",
    "COACH_BASE_URL": "http://127.0.0.1/v1",
    "COACH_MODEL": "coach",
    "TRANSCRIPTION_BASE_URL": "http://127.0.0.1/v1",
    "TRANSCRIPTION_MODEL": "transcriber",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_FROM_ADDRESS": "codes@example.com",
}


@dataclass
class ServerProcess:
    process: subprocess.Popen[bytes]
    log_path: Path

    def read_log(self) -> str:
        return self.log_path.read_text()

    def kill(self) -> None:
        """Send SIGKILL to the process and its children."""
        if self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    async def wait_for_log(self, text: str) -> None:
        await wait_until(lambda: text in self.read_log() or self.process.poll() is not None)
        if text not in self.read_log():
            raise RuntimeError(f"the process exited before it logged {text!r}")


@dataclass
class ApiProcess(ServerProcess):
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


async def wait_until(condition: Callable[[], Any]) -> Any:
    """Poll `condition`, a function or a coroutine function, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = await condition() if inspect.iscoroutinefunction(condition) else condition()
            if result:
                return result
            await asyncio.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_module(
    arguments: list[str], database_url: str, **variables: str
) -> Iterator[ServerProcess]:
    """Run `python -m <arguments>` until the block ends. An exception is annotated with its log."""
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
        except Exception as error:
            error.add_note(f"Log of {arguments[0]}:\n{server.read_log()}")
            raise
        finally:
            server.kill()


@asynccontextmanager
async def run_api_module(
    module: str, database_url: str, **variables: str
) -> AsyncIterator[ApiProcess]:
    """Run a module that calls `serve_app`, on a free loopback port."""
    port = find_free_port()
    variables |= {"API_HOST": "127.0.0.1", "API_PORT": str(port)}
    with run_module([module], database_url, **variables) as server:
        await server.wait_for_log("Uvicorn running")
        yield ApiProcess(server.process, server.log_path, port)
