import uvicorn
from fastapi import FastAPI
from pydantic import Field

from firmday.settings import EnvironmentSettings, load_settings

# The only message that a client sends on the socket is its token.
MAX_SOCKET_MESSAGE_BYTES = 4096
# Above a proxy's usual idle timeout, so that it sends no request on a connection that is closing.
KEEP_ALIVE_SECONDS = 130


class ListenSettings(EnvironmentSettings):
    api_host: str = "127.0.0.1"
    api_port: int = Field(default=8000, gt=0, lt=65536)


def serve_app(app: FastAPI) -> None:
    """Run one API process on API_HOST and API_PORT until it receives SIGINT or SIGTERM."""
    settings = load_settings(ListenSettings)
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        # Overrides WEB_CONCURRENCY, which some hosts set and which `app` as an object cannot obey.
        workers=1,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        # An access log would pair client addresses with decision ids.
        access_log=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Compression costs 40 kB a socket, and the messages are a few bytes long.
        ws_per_message_deflate=False,
    )
