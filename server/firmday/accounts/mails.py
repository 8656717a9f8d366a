"""The text of the mails that carry a code. It contains no user text."""

from datetime import timedelta

from firmday.accounts.models import CodePurpose
from firmday.integrations.mail import Mail

SUBJECTS = {
    CodePurpose.SIGN_IN: "{code} is your Firmday code",
    CodePurpose.DELETE_ACCOUNT: "{code} is your code to delete your Firmday account",
}
INSTRUCTIONS = {
    CodePurpose.SIGN_IN: "Enter it in the Firmday app to sign in.",
    CodePurpose.DELETE_ACCOUNT: "Entering it deletes your Firmday account and all its data.",
}


def build_code_mail(email: str, purpose: CodePurpose, code: str, lifetime: timedelta) -> Mail:
    minutes = lifetime // timedelta(minutes=1)
    text = (
        f"Your code is {code}\n\n"
        f"{INSTRUCTIONS[purpose]}\n"
        f"It works once, for {minutes} minutes. Don't share it with anyone.\n\n"
        "If you didn't ask for this code, you can ignore this e-mail.\n"
    )
    return Mail(to=email, subject=SUBJECTS[purpose].format(code=code), text=text)
