"""Tables of purchases and of the installs that hold them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lowtide.auth.models import Account
from lowtide.database import Base


class Purchase(Base):
    """A store's last answer about a purchase, and the receipt with which to ask again."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("platform", "store_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    platform: Mapped[str]
    store_key: Mapped[str]
    product_id: Mapped[str]
    token: Mapped[str]
    state: Mapped[str]
    expires_at: Mapped[datetime | None]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Account.id, ondelete="SET NULL"), index=True
    )


class InstallPurchase(Base):
    """An install that has presented the receipt of a purchase."""

    __tablename__ = "install_purchases"

    install_id: Mapped[UUID] = mapped_column(primary_key=True)
    purchase_id: Mapped[UUID] = mapped_column(
        ForeignKey(Purchase.id, ondelete="CASCADE"), primary_key=True
    )
