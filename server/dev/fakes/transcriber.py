class FakeTranscriber:
    """Returns a fixed transcript."""
