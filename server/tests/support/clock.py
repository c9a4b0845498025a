from app.timestamps import get_current_time


def advance_clock(monkeypatch, module, offset):
    """Shift the time that `module` reads by `offset`, until the test ends."""
    monkeypatch.setattr(module, "get_current_time", lambda: get_current_time() + offset)
