"""Verification of the JWS values that the App Store signs."""

import base64
from datetime import UTC, datetime
from itertools import pairwise
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
APPLE_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# What PyJWT and cryptography raise for a malformed or forged value.
MALFORMED_JWS_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    TypeError,
    ValueError,
)


class SignatureError(Exception):
    """The value was not signed by the App Store."""


def decode_signed_payload(jws: str, root_certificate: x509.Certificate) -> dict[str, Any]:
    """Return the payload of `jws` if its certificate chain leads to `root_certificate`."""
    try:
        # The third certificate is the sender's claim about the root, and is never trusted.
        encoded_leaf, encoded_intermediate, _ = jwt.get_unverified_header(jws)["x5c"]
        leaf = x509.load_der_x509_certificate(base64.b64decode(encoded_leaf))
        intermediate = x509.load_der_x509_certificate(base64.b64decode(encoded_intermediate))
        chain = (leaf, intermediate, root_certificate)
        for certificate, issuer in pairwise(chain):
            certificate.verify_directly_issued_by(issuer)
        leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
        intermediate.extensions.get_extension_for_oid(APPLE_INTERMEDIATE_OID)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise SignatureError("the intermediate certificate is not a CA")

        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise SignatureError("the leaf certificate has no EC key")
        payload: dict[str, Any] = jwt.decode(jws, public_key, algorithms=["ES256"])
        signed_at = datetime.fromtimestamp(payload["signedDate"] / 1000, UTC)
    except MALFORMED_JWS_ERRORS as error:
        raise SignatureError(f"the signature is not valid ({type(error).__name__})") from error

    # A stored receipt outlives its certificates, so they are checked at the time of signing.
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise SignatureError("a certificate was not valid at signedDate")
    return payload
