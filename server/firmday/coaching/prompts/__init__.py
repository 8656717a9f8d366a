"""The prompts and the fixed crisis reply, each in a file of this directory."""

from importlib.resources import files


def read_prompt(file_name: str) -> str:
    return files(__name__).joinpath(file_name).read_text(encoding="utf-8")


COACH_PROMPT = read_prompt("coach.txt")
TASKS_PROMPT = read_prompt("tasks.txt")
CORRECTION_PROMPT = read_prompt("correction.txt")
CRISIS_REFERRAL = read_prompt("crisis_referral.txt").strip()
