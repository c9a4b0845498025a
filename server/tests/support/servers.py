import email
import email.policy
import socket
import time
from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from queue import Queue
from threading import Barrier, Thread

import uvicorn
from aiosmtpd.controller import Controller

from app.main import create_app

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 30


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was false for {TIMEOUT_SECONDS} seconds"
        time.sleep(0.01)


def run_concurrently(*functions):
    """Start the functions at the same moment, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


@contextmanager
def run_api_server(settings):
    """Serve one instance of the app on a free port, and yield its URL."""
    # The default keep-alive timeout equals the client's, so a reused connection could be reset.
    config = uvicorn.Config(
        create_app(settings), host=HOST, port=0, log_config=None, timeout_keep_alive=TIMEOUT_SECONDS
    )
    server = uvicorn.Server(config)
    thread = Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started)
        yield f"http://{HOST}:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        thread.join()


class SmtpInbox:
    def __init__(self, port):
        self.port = port
        self.messages_by_recipient = defaultdict(Queue)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        for recipient in envelope.rcpt_tos:
            self.messages_by_recipient[recipient].put(message)
        return "250 OK"

    def receive_message(self, recipient):
        wait_until(lambda: recipient in self.messages_by_recipient)
        return self.messages_by_recipient[recipient].get(timeout=TIMEOUT_SECONDS)


@contextmanager
def run_smtp_server(**options):
    with socket.create_server((HOST, 0)) as probe:
        inbox = SmtpInbox(port=probe.getsockname()[1])
    controller = Controller(
        inbox, hostname=HOST, port=inbox.port, ready_timeout=TIMEOUT_SECONDS, **options
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
