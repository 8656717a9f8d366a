"""`GET /sync`: reads one page of a user's changes, in version order, from one snapshot.

The statements are built once, because building one costs more than executing it.
"""

from uuid import UUID

from sqlalchemy import bindparam, literal, select, union_all
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from firmday.accounts.models import User
from firmday.accounts.users import raise_missing_user
from firmday.sync.models import SyncEpoch
from firmday.sync.records import OWNER_COLUMNS, load_changes
from firmday.sync.schemas import Changes, SyncPage

PAGE_SIZE = 500

SELECT_LAST_VERSION = select(User.last_version, select(SyncEpoch.value).scalar_subquery()).where(
    User.id == bindparam("user_id")
)
# Each branch has the limit too. Otherwise every page would read all the versions after it.
SELECT_VERSIONS = (
    union_all(
        *(
            select(model.version, literal(model.__tablename__))
            .where(owner_column == bindparam("user_id"), model.version > bindparam("since"))
            .order_by(model.version)
            .limit(bindparam("limit"))
            for model, owner_column in OWNER_COLUMNS.items()
        )
    )
    .order_by("version")
    .limit(bindparam("limit"))
)


async def pull_changes(engine: AsyncEngine, user_id: UUID, since: int) -> SyncPage:
    try:
        return await read_page(engine, user_id, since)
    except DBAPIError as error:
        # `/health` does not use this pool, so a pull is the first to find its dropped connections.
        # SQLAlchemy has now discarded them all, and a read is safe to repeat.
        if error.connection_invalidated:
            return await read_page(engine, user_id, since)
        raise


async def read_page(engine: AsyncEngine, user_id: UUID, since: int) -> SyncPage:
    """`engine` is in autocommit mode: most pulls find nothing new and need no transaction."""
    async with engine.connect() as connection:
        result = await connection.execute(SELECT_LAST_VERSION, {"user_id": user_id})
        last_version, epoch = result.first() or await raise_missing_user(connection, user_id)
        page = SyncPage(cursor=since, has_more=False, epoch=epoch, changes=Changes())
        if last_version > since:
            await connection.rollback()
            await connection.execution_options(isolation_level="REPEATABLE READ")
            await fill_page(connection, user_id, page)
            await connection.commit()
        return page


async def fill_page(connection: AsyncConnection, user_id: UUID, page: SyncPage) -> None:
    """Add the records that follow `page.cursor`, and move the cursor to the last of them."""
    since = page.cursor
    # One more than a page, to detect a next page.
    parameters = {"user_id": user_id, "since": since, "limit": PAGE_SIZE + 1}
    rows = (await connection.execute(SELECT_VERSIONS, parameters)).all()
    if page_rows := rows[:PAGE_SIZE]:
        table_names = {table_name for _, table_name in page_rows}
        page.cursor = page_rows[-1].version
        page.has_more = len(rows) > PAGE_SIZE
        page.changes = await load_changes(connection, user_id, since, page.cursor, table_names)
