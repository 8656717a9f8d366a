class FakeMailer:
    """Records mail."""
