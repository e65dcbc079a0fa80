from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from lowtide.database import Base
from lowtide.push.schemas import ApnsEnvironment, Platform


class PushDevice(Base):
    """An install that has the daily quote turned on, with the state of its next delivery."""

    __tablename__ = "push_devices"

    install_id: Mapped[UUID] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform] = mapped_column(Text)
    apns_environment: Mapped[ApnsEnvironment] = mapped_column(Text)
    time_zone: Mapped[str]
    delivery_time: Mapped[time]
    registered_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    # Failed attempts at the current delivery.
    retry_count: Mapped[int] = mapped_column(default=0)
    # The local date of the last quote that the push service accepted.
    last_sent_date: Mapped[date | None]
