import base64
import hashlib
import re

import httpx
import pytest
from fastapi import FastAPI

from queueside.card_page.router import create_card_page_router

FINGERPRINTS = [":".join([pair] * 32) for pair in ("AB", "0C")]
SETTING_NAMES = ["APP_IDENTIFIER", "APPLE_TEAM_ID", "ANDROID_CERT_FINGERPRINTS"]


@pytest.fixture
def fetch_path(monkeypatch):
    async def fetch_response(path, **settings):
        for name in SETTING_NAMES:
            monkeypatch.setenv(name, settings.get(name, ""))
        api = FastAPI()
        api.include_router(create_card_page_router())
        async with httpx.AsyncClient(transport=httpx.ASGITransport(api), base_url="http://test") as client:
            return await client.get(path)

    return fetch_response


async def test_page_is_under_30_kb(fetch_path):
    response = await fetch_path("/card")

    assert response.headers["content-type"] == "text/html; charset=utf-8"
    assert len(response.content) < 30_000


async def test_page_sets_no_cookie(fetch_path):
    response = await fetch_path("/card")

    assert response.status_code == 200
    assert "set-cookie" not in response.headers


@pytest.mark.parametrize("tag", ["script", "style"])
async def test_policy_allows_only_the_inline_element_of_the_page(fetch_path, tag):
    response = await fetch_path("/card")

    [content] = re.findall(rf"<{tag}[^>]*>(.*?)</{tag}>", response.text, re.DOTALL)
    digest = base64.b64encode(hashlib.sha256(content.encode()).digest()).decode()
    directives = response.headers["content-security-policy"].split("; ")
    assert "default-src 'none'" in directives
    assert f"{tag}-src 'sha256-{digest}'" in directives


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
async def test_association_file_is_not_found_without_its_setting(fetch_path, name):
    response = await fetch_path(f"/.well-known/{name}")

    assert response.status_code == 404


async def test_apple_association_claims_the_card_path(fetch_path):
    response = await fetch_path("/.well-known/apple-app-site-association", APPLE_TEAM_ID="ABCDE12345")

    assert response.json() == {
        "applinks": {"details": [{"appIDs": ["ABCDE12345.app.queueside"], "components": [{"/": "/card"}]}]}
    }


async def test_android_association_lists_every_fingerprint(fetch_path):
    response = await fetch_path(
        "/.well-known/assetlinks.json",
        APP_IDENTIFIER="org.example.queue",
        ANDROID_CERT_FINGERPRINTS=", ".join(FINGERPRINTS).lower(),
    )

    assert response.json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "org.example.queue",
                "sha256_cert_fingerprints": FINGERPRINTS,
            },
        }
    ]


@pytest.mark.parametrize("name", SETTING_NAMES)
async def test_invalid_setting_stops_the_start_and_is_named(fetch_path, name):
    with pytest.raises(SystemExit, match=f"^{name}: "):
        await fetch_path("/card", **{name: "AB:CD"})
