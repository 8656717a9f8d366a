"""Observes and disturbs the backends of the test database, through a connection to it."""

from dev.processes import wait_until

OTHER_BACKENDS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"
    " AND backend_type = 'client backend'"
)


async def wait_for_blocked_backend(connection):
    """Wait until another backend waits for a lock that `connection` holds."""
    query = "SELECT FROM pg_stat_activity WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    await wait_until(lambda: connection.execute(query).rowcount)


def terminate_other_backends(connection):
    connection.execute(f"SELECT pg_terminate_backend(pid, 10000) {OTHER_BACKENDS}")
