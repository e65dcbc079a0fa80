"""Sign-in codes, sessions and account deletion."""

import asyncio
import logging
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lowtide.auth.mail import Mailer, MailError
from lowtide.auth.models import Account, AuthSession, SignInCode
from lowtide.auth.schemas import CODE_LENGTH
from lowtide.database import SessionFactory
from lowtide.errors import ApiError

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
SESSION_IDLE_LIFETIME = timedelta(days=365)

CODE_MAIL_SUBJECT = "Your Lowtide sign-in code"
CODE_MAIL_TEXT = """\
Your Lowtide code is {code}

Enter it in the app within {minutes} minutes. It works once.

If you didn't ask for this code, you can ignore this email.
"""


async def send_sign_in_code(session: AsyncSession, *, mailer: Mailer | None, email: str) -> None:
    """Mail a new code. It replaces the previous code only once the mail is accepted."""
    if mailer is None:
        raise ApiError(503, "mail_unavailable", "SMTP_HOST is not configured.")
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    text = CODE_MAIL_TEXT.format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
    try:
        await mailer.send_mail(recipient=email, subject=CODE_MAIL_SUBJECT, text=text)
    except MailError as error:
        logger.error("A sign-in code was not sent: %s", error)
        raise ApiError(503, "mail_unavailable", "The code could not be sent.") from error

    values = {
        "code_hash": code_hash,
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


async def consume_sign_in_code(session: AsyncSession, *, email: str, code: str) -> None:
    """Delete the code of `email` if it equals `code`; otherwise raise 400."""
    # The attempt is counted and committed before the comparison, so that concurrent requests
    # share MAX_CODE_ATTEMPTS and a refusal does not roll the count back.
    code_hash = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > datetime.now(UTC),
            SignInCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    await session.commit()
    expired_error = ApiError(400, "code_expired", "No code is valid for this address any more.")
    if code_hash is None:
        raise expired_error
    if not await asyncio.to_thread(pbkdf2_sha256.verify, code, code_hash):
        raise ApiError(400, "invalid_code", "The code is wrong.")
    deleted_email = await session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .returning(SignInCode.email)
    )
    if deleted_email is None:
        raise expired_error


async def create_auth_session(session: AsyncSession, *, email: str, install_id: UUID) -> UUID:
    """Sign `install_id` in, replacing its previous session, and return the new session's id."""
    now = datetime.now(UTC)
    account_id = await session.scalar(
        insert(Account)
        .values(id=uuid4(), email=email, created_at=now)
        # Unlike DO NOTHING, an update returns the existing row.
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account.id)
    )
    auth_session_id = uuid4()
    values = {
        "id": auth_session_id,
        "account_id": account_id,
        "expires_at": now + SESSION_IDLE_LIFETIME,
    }
    await session.execute(
        insert(AuthSession)
        .values(install_id=install_id, **values)
        .on_conflict_do_update(index_elements=[AuthSession.install_id], set_=values)
    )
    return auth_session_id


async def extend_auth_session(session: AsyncSession, *, install_id: UUID) -> None:
    """Restart the idle lifetime of the session of `install_id`, if it has one."""
    now = datetime.now(UTC)
    await session.execute(
        update(AuthSession)
        .where(AuthSession.install_id == install_id, AuthSession.expires_at > now)
        .values(expires_at=now + SESSION_IDLE_LIFETIME)
    )


async def revoke_auth_session(session: AsyncSession, *, auth_session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


async def delete_signed_in_account(session: AsyncSession, *, auth_session_id: UUID) -> None:
    """Delete the account with all its sessions. Its purchases stay with their installs."""
    account_id = select(AuthSession.account_id).where(
        AuthSession.id == auth_session_id, AuthSession.expires_at > datetime.now(UTC)
    )
    email = await session.scalar(
        delete(Account).where(Account.id.in_(account_id)).returning(Account.email)
    )
    if email is None:
        raise build_invalid_session_error()
    await session.execute(delete(SignInCode).where(SignInCode.email == email))


def build_invalid_session_error() -> ApiError:
    return ApiError(
        401,
        "invalid_session",
        "The bearer token is missing, expired or revoked.",
        {"WWW-Authenticate": "Bearer"},
    )


async def delete_expired_credentials(session_factory: SessionFactory) -> None:
    now = datetime.now(UTC)
    async with session_factory.begin() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
