"""Server processes that the fault tests and benchmarks start on loopback."""

import os
import socket
import subprocess
import sys
import time
from pathlib import Path

import psutil

from tercet.settings import Settings

START_TIMEOUT_SECONDS = 120
TERCET_COMMAND = str(Path(sys.executable).with_name("tercet"))


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment in which the `tercet` command has `settings`."""
    values = dict(settings) | {
        "secret_key": settings.secret_key.get_secret_value(),
        "encryption_keys": settings.encryption_keys.get_secret_value(),
    }
    return os.environ | {
        name.upper(): "" if value is None else str(value)
        for name, value in values.items()
    }


class ServerProcess:
    """A restartable process that listens on the `{port}` in its arguments."""

    def __init__(self, arguments: list[str], **popen_options: object) -> None:
        self.port = find_free_port()
        self.arguments = [argument.format(port=self.port) for argument in arguments]
        self.popen_options = popen_options

    def is_listening(self) -> bool:
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    def start(self) -> None:
        self.process = psutil.Popen(self.arguments, **self.popen_options)
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self.is_listening():
            if self.process.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"{self.arguments[0]} did not open port {self.port}")
            time.sleep(0.05)

    def stop(self) -> None:
        if self.process.poll() is None:
            self.process.terminate()
            self.process.wait()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception: object) -> None:
        self.stop()


class RedisServer(ServerProcess):
    def __init__(self) -> None:
        super().__init__(
            ["redis-server", "--bind", "127.0.0.1", "--port", "{port}", "--save", ""],
            stdout=subprocess.DEVNULL,
        )
        self.url = f"redis://127.0.0.1:{self.port}"


class TercetServer(ServerProcess):
    def __init__(
        self, settings: Settings, worker_count: int = 1, **popen_options: object
    ) -> None:
        super().__init__(
            [TERCET_COMMAND, "serve", "--port={port}", f"--workers={worker_count}"],
            env=build_environment(settings),
            **popen_options,
        )
        self.url = f"http://127.0.0.1:{self.port}"

    def list_workers(self) -> list[psutil.Process]:
        workers = [
            child
            for child in self.process.children()
            if "--multiprocessing-fork" in child.cmdline()
        ]
        return workers or [self.process]
