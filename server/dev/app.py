from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.routes import billing, coach, mail, pushes, seed
from firmday.app import create_app
from firmday.integrations.container import Integrations
from firmday.settings import Settings


def create_development_app(settings: Settings, integrations: Integrations) -> FastAPI:
    """Add the `/dev` routes, and CORS for the browser preview, to the production app."""
    app = create_app(settings, integrations)
    for module in (billing, coach, mail, pushes, seed):
        app.include_router(module.router, prefix="/dev", include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
