import re
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from firmday.diagnostics.models import DiagnosticReport
from firmday.diagnostics.schemas import Diagnostics
from firmday.rate_limits import RateLimit, enforce_rate_limit

REPORT_LIMIT_PER_CLIENT = RateLimit("diagnostics", 30, timedelta(hours=1))
# A Hermes frame: "at render (address at index.bundle:1:2345)" or "at forEach (native)".
STACK_FRAME = re.compile(r"at .*(:\d+:\d+\)?|\(native\)|\(<anonymous>\))")


def extract_frames(stack: str) -> str:
    """Drop all other lines: `Error.stack` begins with the message, which can hold user text."""
    lines = map(str.strip, stack.splitlines())
    return "\n".join(filter(STACK_FRAME.fullmatch, lines))


async def store_report(
    session: AsyncSession, diagnostics: Diagnostics, client_address: str
) -> None:
    async with session.begin():
        await enforce_rate_limit(session, REPORT_LIMIT_PER_CLIENT, client_address)
        fields = diagnostics.model_dump(exclude={"stack"})
        session.add(DiagnosticReport(**fields, stack=extract_frames(diagnostics.stack)))
