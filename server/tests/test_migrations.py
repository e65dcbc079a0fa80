from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_alembic_config, open_temporary_database
from lowtide.database import Base, create_database_engine


async def test_migrations_produce_the_schema_of_the_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda connection: compare_metadata(
                MigrationContext.configure(connection), Base.metadata
            )
        )

    assert differences == []


async def test_downgrade_removes_every_table(temporary_database_url):
    with open_temporary_database(temporary_database_url) as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        engine = create_database_engine(database_url)
        async with engine.connect() as connection:
            table_names = await connection.run_sync(
                lambda connection: inspect(connection).get_table_names()
            )
        await engine.dispose()

    assert table_names == ["alembic_version"]
