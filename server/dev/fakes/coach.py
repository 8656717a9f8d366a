class FakeCoach:
    """A scripted language model."""
