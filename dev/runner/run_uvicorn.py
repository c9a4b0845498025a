"""Run uvicorn until standard input closes, which also happens when the parent crashes."""

import os
import signal
import sys
from threading import Thread

import uvicorn


def terminate_after_end_of_input() -> None:
    # A buffered read would hold a lock that the interpreter needs at shutdown.
    os.read(sys.stdin.fileno(), 1)
    os.kill(os.getpid(), signal.SIGTERM)


if __name__ == "__main__":
    Thread(target=terminate_after_end_of_input, daemon=True).start()
    uvicorn.main()
