import os
import shutil
import subprocess
from pathlib import Path

from dev.processes import find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name):
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True)
    return Path(directory.strip()) / name


class PostgresCluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://tercet@127.0.0.1:{self.port}/postgres"
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        self.run_program(
            "initdb",
            "--username=tercet",
            "--encoding=UTF8",
            "--auth=trust",
            "--no-sync",
        )

    def run_program(self, name, *arguments):
        subprocess.run(
            [find_postgres_program(name), "--pgdata=data", *arguments],
            cwd=self.directory,
            user=SYSTEM_USER,
            check=True,
        )

    def start(self):
        options = f"-p {self.port} -h 127.0.0.1 -k {self.directory}"
        self.run_program("pg_ctl", "start", "--log=server.log", "--options", options)

    def crash(self):
        self.run_program("pg_ctl", "stop", "--mode=immediate")
