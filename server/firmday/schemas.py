"""The base class of request and response bodies, and field types shared between features."""

import re
from typing import Annotated, Any
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

# The characters that JavaScript's String.prototype.trim removes. str.strip() removes a different
# set, and the app and the server must agree on every length.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
LONE_SURROGATE = re.compile("[\ud800-\udfff]")
TIME_ZONE_NAMES = available_timezones()


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def normalize_text(text: str) -> str:
    """Drop NUL and replace lone surrogates, which PostgreSQL cannot store, then trim."""
    return LONE_SURROGATE.sub("\ufffd", text.replace("\0", "")).strip(WHITESPACE)


def normalize_text_input(value: Any) -> Any:
    return normalize_text(value) if isinstance(value, str) else value


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError(f"timeZone {name[:64]!r} is not an IANA time zone name")
    return name


# Annotate a string with this after its length limits, so that they apply to the normalized text.
Normalized = BeforeValidator(normalize_text_input)
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
