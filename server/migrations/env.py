from alembic import context

import app.api  # noqa: F401  (the routes import every model, which fills Base.metadata)
from app.database import Base, create_database_engine
from app.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
try:
    with engine.connect() as connection:
        context.configure(
            connection=connection, target_metadata=Base.metadata, compare_server_default=True
        )
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
