from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lowtide.database import Base


class ChatQuota(Base):
    """What a free install has used in its current day. It holds no message text."""

    __tablename__ = "chat_quotas"

    install_id: Mapped[UUID] = mapped_column(primary_key=True)
    resets_at: Mapped[datetime]
    # Number of replies given or in progress, by message key.
    reply_counts: Mapped[dict[str, int]] = mapped_column(JSONB)
