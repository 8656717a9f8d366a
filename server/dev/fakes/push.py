class FakePushSender:
    """Records pushes."""

    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
