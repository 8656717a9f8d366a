"""The public web pages. They work without JavaScript and set no cookie."""

from http import HTTPStatus
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.staticfiles import StaticFiles
from fastapi.templating import Jinja2Templates

from firmday.accounts.email_codes import normalize_email, send_code
from firmday.accounts.errors import WrongCodeError
from firmday.accounts.models import CodePurpose
from firmday.accounts.service import delete_account_with_email
from firmday.dependencies import AppIntegrations, ClientAddress, DatabaseSession
from firmday.errors import ApiError
from firmday.rate_limits import RateLimitedError

PAGES_DIRECTORY = Path(__file__).parent
HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; font-src 'self'; "
    "img-src 'self'; form-action 'self'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}

FormText = Annotated[str, Form()]

templates = Jinja2Templates(PAGES_DIRECTORY / "templates")
router = APIRouter(include_in_schema=False)
router.mount("/static", StaticFiles(directory=PAGES_DIRECTORY / "static"))


def render_page(
    request: Request, name: str, error: ApiError | None = None, **context: object
) -> Response:
    status = error.status if error else HTTPStatus.OK
    return templates.TemplateResponse(request, name, {"error": error, **context}, status, HEADERS)


@router.get("/privacy")
async def show_privacy(request: Request) -> Response:
    return render_page(request, "privacy.html")


@router.get("/terms")
async def show_terms(request: Request) -> Response:
    return render_page(request, "terms.html")


@router.get("/delete-account")
async def show_deletion_form(request: Request) -> Response:
    return render_page(request, "delete_request.html")


@router.post("/delete-account")
async def request_deletion_code(
    request: Request,
    session: DatabaseSession,
    integrations: AppIntegrations,
    client_address: ClientAddress,
    email: FormText = "",
) -> Response:
    try:
        email = normalize_email(email)
        await send_code(
            session, integrations.mailer, email, CodePurpose.DELETE_ACCOUNT, client_address
        )
    except RateLimitedError as error:
        # Reloading the code form repeats this request, and the earlier code still works.
        return render_page(request, "delete_confirm.html", error, email=email)
    except ApiError as error:
        return render_page(request, "delete_request.html", error, email=email)
    return render_page(request, "delete_confirm.html", email=email)


@router.post("/delete-account/confirm")
async def confirm_deletion(
    request: Request,
    session: DatabaseSession,
    client_address: ClientAddress,
    email: FormText = "",
    code: FormText = "",
) -> Response:
    try:
        email = normalize_email(email)
        had_account = await delete_account_with_email(session, email, code, client_address)
    except (WrongCodeError, RateLimitedError) as error:
        return render_page(request, "delete_confirm.html", error, email=email)
    except ApiError as error:
        return render_page(request, "delete_request.html", error, email=email)
    return render_page(request, "delete_done.html", email=email, had_account=had_account)
