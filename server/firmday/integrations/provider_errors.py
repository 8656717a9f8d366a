"""Failures of a language model or transcription provider. Messages never contain users' text."""


class ProviderError(Exception):
    """The provider was unreachable, returned an error or refused the request."""


class MalformedOutputError(ProviderError):
    """The provider answered with unusable output. Another attempt can succeed."""
