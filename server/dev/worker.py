"""The development worker, with beat in a child process: `python -m dev.worker`."""

from celery import Celery

from dev.database import get_database_url
from dev.integrations import load_development_integrations
from dev.settings import build_development_settings
from firmday.worker import create_worker


def create_development_worker() -> Celery:
    database_url = get_database_url()
    integrations = load_development_integrations(database_url)
    return create_worker(build_development_settings(database_url), integrations)


worker = create_development_worker()

if __name__ == "__main__":
    worker.start(["--quiet", "worker", "--beat", "--pool=solo", "--loglevel=WARNING"])
