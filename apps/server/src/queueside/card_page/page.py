"""The card page's HTML and headers. Both are constant, since the card is in the URL's fragment."""

import base64
import hashlib
from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined


@dataclass(frozen=True)
class CardPage:
    html: str
    headers: dict[str, str]


def build_hash_source(text: str) -> str:
    """Return the Content-Security-Policy source that allows an inline element whose content is `text`."""
    return f"'sha256-{base64.b64encode(hashlib.sha256(text.encode()).digest()).decode()}'"


def render_card_page() -> CardPage:
    """Inline the script and the style, so that the page costs one request on a weak signal."""
    loader = PackageLoader("queueside.card_page")
    environment = Environment(loader=loader, autoescape=True, undefined=StrictUndefined)
    script, _, _ = loader.get_source(environment, "card.js")
    style, _, _ = loader.get_source(environment, "card.css")
    policy_directives = [
        "default-src 'none'",
        f"script-src {build_hash_source(script)}",
        f"style-src {build_hash_source(style)}",
        "img-src data:",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
        "require-trusted-types-for 'script'",
    ]
    return CardPage(
        html=environment.get_template("card.html.jinja").render(script=script, style=style),
        headers={
            "content-security-policy": "; ".join(policy_directives),
            "referrer-policy": "no-referrer",
            "x-content-type-options": "nosniff",
            "cache-control": "public, max-age=3600",
        },
    )
