"""Describes exceptions for the log without their messages.

A message can quote users' text: PostgreSQL's errors show the failing row, and Pydantic's the input.
"""

import logging
from traceback import format_tb

import psycopg
from sqlalchemy.exc import DBAPIError


def describe_error(error: BaseException) -> str:
    """Return the type of `error` and, for a database error, the identifiers of its cause."""
    if isinstance(error, DBAPIError) and error.orig:
        error = error.orig
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error) and error.sqlstate:
        return f"{name}: SQLSTATE {error.sqlstate}, constraint {error.diag.constraint_name}"
    if isinstance(error, psycopg.OperationalError):
        # A connection failure, which the driver describes itself.
        return f"{name}: {error}"
    return name


def format_traceback(error: BaseException) -> str:
    frames = "".join(format_tb(error.__traceback__))
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    summary = f"Traceback (most recent call last):\n{frames}{describe_error(error)}"
    return "\n".join([summary, *map(format_traceback, members)])


def redact_exception(record: logging.LogRecord) -> bool:
    """A logging filter that replaces the record's traceback with that of `format_traceback`."""
    if record.exc_info and record.exc_info[1]:
        record.exc_text = format_traceback(record.exc_info[1])
        record.exc_info = None
    return True
