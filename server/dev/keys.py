"""Private keys for mocks of services that check signatures."""

from cryptography.hazmat.primitives.asymmetric.types import PrivateKeyTypes
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


def encode_private_key(private_key: PrivateKeyTypes) -> str:
    """Return private_key as PKCS #8 PEM, the format of Apple's and Google's key files."""
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
