"""The read-only web page for a scanned robot card, and the files that let its URL open the app."""

from fastapi import APIRouter, HTTPException
from fastapi.responses import HTMLResponse, JSONResponse

from queueside.card_page.page import render_card_page
from queueside.card_page.settings import LinkSettings
from queueside.process import load_settings

CARD_PATH = "/card"


def create_card_page_router() -> APIRouter:
    router = APIRouter(include_in_schema=False)
    settings = load_settings(LinkSettings)
    page = render_card_page()

    @router.api_route(CARD_PATH, methods=["GET", "HEAD"])
    async def get_card_page() -> HTMLResponse:
        return HTMLResponse(page.html, headers=page.headers)

    @router.get("/.well-known/apple-app-site-association")
    async def get_apple_association() -> JSONResponse:
        if settings.apple_team_id is None:
            raise HTTPException(404, "APPLE_TEAM_ID is not set.")
        app_id = f"{settings.apple_team_id}.{settings.app_identifier}"
        return JSONResponse(
            {"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": CARD_PATH}]}]}}
        )

    @router.get("/.well-known/assetlinks.json")
    async def get_android_association() -> JSONResponse:
        if not settings.android_cert_fingerprints:
            raise HTTPException(404, "ANDROID_CERT_FINGERPRINTS is not set.")
        target = {
            "namespace": "android_app",
            "package_name": settings.app_identifier,
            "sha256_cert_fingerprints": settings.android_cert_fingerprints,
        }
        return JSONResponse([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])

    return router
