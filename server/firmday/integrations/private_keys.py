from jose import JOSEError, jwk
from pydantic import AfterValidator, SecretStr


def require_private_key(algorithm: str) -> AfterValidator:
    """Return a settings validator, so that an unusable key stops the start-up."""

    def validate_key(pem: SecretStr) -> SecretStr:
        try:
            jwk.construct(pem.get_secret_value(), algorithm).sign(b"")
        except (JOSEError, ValueError, TypeError, AttributeError):
            message = f"expected a PEM private key for {algorithm}: the PEM text, not a file path"
            raise ValueError(message) from None
        return pem

    return AfterValidator(validate_key)
