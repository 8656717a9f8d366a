"""A local HTTP server that records requests and answers them from a script."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

import uvicorn
from starlette.datastructures import Headers
from starlette.requests import Request


@dataclass
class RecordedRequest:
    method: str
    path: str
    headers: Headers
    body: bytes

    def parse_json(self):
        return json.loads(self.body)


@dataclass
class ScriptedServer:
    """Answers with `responses` in order, and repeats the last one.

    A response is any ASGI application: a Starlette response, or `never_respond`.
    """

    url: str
    responses: list = field(default_factory=list)
    requests: list = field(default_factory=list)
    request_received: asyncio.Condition = field(default_factory=asyncio.Condition)

    def respond_with(self, *responses):
        self.responses = list(responses)

    async def wait_for_requests(self, request_count):
        async with asyncio.timeout(60), self.request_received:
            await self.request_received.wait_for(lambda: len(self.requests) >= request_count)

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        body = await request.body()
        self.requests.append(RecordedRequest(request.method, scope["path"], request.headers, body))
        response = self.responses.pop(0) if len(self.responses) > 1 else self.responses[0]
        async with self.request_received:
            self.request_received.notify_all()
        await response(scope, receive, send)


async def never_respond(scope, receive, send):
    """Wait until the client disconnects."""
    await receive()


def respond_after(event, response):
    async def respond(scope, receive, send):
        await event.wait()
        await response(scope, receive, send)

    return respond


@asynccontextmanager
async def run_scripted_server():
    """Serve on a free port of 127.0.0.1 in the current event loop."""
    with socket.create_server(("127.0.0.1", 0), backlog=1024) as listener:
        scripted_server = ScriptedServer(f"http://127.0.0.1:{listener.getsockname()[1]}")
        config = uvicorn.Config(
            scripted_server, lifespan="off", log_config=None, timeout_graceful_shutdown=1
        )
        server = uvicorn.Server(config)
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield scripted_server
        finally:
            server.should_exit = True
            await task
