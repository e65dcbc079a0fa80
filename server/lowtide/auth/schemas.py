"""Bodies of the sign-in endpoints."""

import re
import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from lowtide.entitlements.schemas import Entitlement
from lowtide.schemas import ApiModel, SafeText

CODE_LENGTH = 6


def normalize_email(text: str) -> str:
    """Return the lower-case ASCII form of an address, or raise ValueError."""
    address = validate_email(text.strip(), allow_smtputf8=False, check_deliverability=False)
    # The email package would decode such a local part as an RFC 2047 word in the To header.
    if "=?" in address.local_part:
        raise ValueError("must not contain '=?'")
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(text: str) -> str:
    """Return the ASCII digits of a code that may have spaces, hyphens or digits of any script."""
    digits = re.sub(r"[\s-]", "", text)
    if len(digits) != CODE_LENGTH or not digits.isdecimal():
        raise ValueError(f"must have {CODE_LENGTH} digits")
    return "".join(str(unicodedata.decimal(digit)) for digit in digits)


EmailAddress = Annotated[
    SafeText,
    Field(max_length=320, examples=["listener@example.com"]),
    AfterValidator(normalize_email),
]
Code = Annotated[
    SafeText, Field(max_length=32, examples=["123456"]), AfterValidator(normalize_code)
]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeResponse(ApiModel):
    resend_after_sec: int


class SignInRequest(ApiModel):
    email: EmailAddress
    code: Code


class SignInResponse(ApiModel):
    token: str
    email: str
    entitlement: Entitlement
