"""The declaration of a background job. Each feature lists its jobs as `JOBS` in `jobs.py`."""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from firmday.database import SessionFactory
from firmday.integrations.container import Integrations


@dataclass(frozen=True)
class PeriodicJob:
    """An idempotent job that finds its work in the database, so a lost run loses nothing."""

    run: Callable[[SessionFactory, Integrations], Coroutine[Any, Any, None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return f"{self.run.__module__}.{self.run.__name__}"
