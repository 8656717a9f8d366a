"""Shortens and cleans text that goes to a model or comes from one."""

from collections.abc import Iterable

from firmday.schemas import normalize_text


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1].rstrip()}…"


def collapse_whitespace(text: str) -> str:
    """Return `text` as one line that PostgreSQL can store."""
    return " ".join(normalize_text(text).split())


def clean_line(text: str | None, max_length: int) -> str | None:
    """Return `text` as one line of at most `max_length`, or None if it is blank."""
    return truncate_text(collapse_whitespace(text or ""), max_length) or None


def clean_lines(texts: Iterable[str], max_length: int) -> list[str]:
    """Apply `clean_line`, and drop blank lines and case-insensitive duplicates."""
    lines: dict[str, str] = {}
    for text in texts:
        if line := clean_line(text, max_length):
            lines.setdefault(line.casefold(), line)
    return list(lines.values())
