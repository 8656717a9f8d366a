"""Runs the development API and Celery workers as real processes."""

from contextlib import asynccontextmanager

import httpx2

from dev.processes import TIMEOUT_SECONDS, run_api_module, run_module


def open_client(api):
    return httpx2.AsyncClient(base_url=api.url, timeout=TIMEOUT_SECONDS)


@asynccontextmanager
async def run_api(database_url, **variables):
    """Run the development API on a free port, and yield an HTTP client for it."""
    async with (
        run_api_module("dev.main", database_url, **variables) as api,
        open_client(api) as client,
    ):
        yield client


@asynccontextmanager
async def run_worker(database_url, **variables):
    """Run a development worker without beat, and yield its ServerProcess."""
    arguments = ["celery", "--app=dev.worker:worker", "worker", "--pool=solo", "--loglevel=INFO"]
    with run_module(arguments, database_url, **variables) as server:
        await server.wait_for_log("ready.")
        yield server
