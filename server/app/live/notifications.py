"""Tells every worker's WebSockets that an account changed, through LISTEN and NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from psycopg.conninfo import make_conninfo
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.database import CONNECTION_PARAMETERS

CHANNEL = "account_changes"
RECONNECT_DELAY_SECONDS = 1

# An item means "read the account again", so one pending item covers any number of changes.
Subscription = asyncio.Queue[None]

logger = logging.getLogger(__name__)


def notify_subscribers(*, db_session: Session, owner_id: UUID) -> None:
    """Queue a notification, which PostgreSQL delivers when the current transaction commits."""
    db_session.execute(select(func.pg_notify(CHANNEL, str(owner_id))))


class NotificationListener:
    def __init__(self, database_url: str) -> None:
        self._connection_string = make_conninfo(database_url, **CONNECTION_PARAMETERS)
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_to_account(self, owner_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(maxsize=1)
        subscriptions = self._subscriptions[str(owner_id)]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[str(owner_id)]

    async def listen_until_cancelled(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            # Not only OperationalError: a server in recovery connects, then refuses LISTEN.
            except psycopg.Error as error:
                logger.warning("LISTEN failed with %s; reconnecting", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._connection_string, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications that were sent while there was no connection are lost.
            for owner_id in self._subscriptions:
                self._signal_subscribers(owner_id)
            async for notification in connection.notifies():
                self._signal_subscribers(notification.payload)

    def _signal_subscribers(self, owner_id: str) -> None:
        for subscription in self._subscriptions.get(owner_id, ()):
            if subscription.empty():
                subscription.put_nowait(None)


@asynccontextmanager
async def run_listener(database_url: str) -> AsyncIterator[NotificationListener]:
    listener = NotificationListener(database_url)
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(listener.listen_until_cancelled())
        yield listener
        task.cancel()
