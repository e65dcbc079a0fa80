"""Runs the migrations on the database at DATABASE_URL, all in one transaction."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import lowtide.app  # noqa: F401  (importing the routers registers every model)
from lowtide.database import Base, build_driver_url
from lowtide.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_driver_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
