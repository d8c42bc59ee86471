"""A JSON response that is serialized and compressed once, then served many times."""

import gzip
import hashlib
import re
from typing import Any

from fastapi import Request, Response
from pydantic import BaseModel

NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {
    304: {"description": "The `If-None-Match` header holds the current `ETag`."}
}

GZIP_ACCEPTED_PATTERN = re.compile(r"gzip(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


class PreparedBody:
    def __init__(self, model: BaseModel) -> None:
        self._json_bytes = model.model_dump_json().encode()
        self._gzip_bytes = gzip.compress(self._json_bytes, mtime=0)
        self._quoted_hash = f'"{hashlib.sha256(self._json_bytes).hexdigest()[:16]}"'
        # The ETag is weak because both encodings share it.
        self._headers = {
            "etag": f"W/{self._quoted_hash}",
            "cache-control": "no-cache",
            "vary": "Accept-Encoding",
        }

    def build_response(self, request: Request, extra_headers: dict[str, str] | None = None) -> Response:
        headers = self._headers | (extra_headers or {})
        if self._quoted_hash in request.headers.get("if-none-match", ""):
            return Response(status_code=304, headers=headers)
        if GZIP_ACCEPTED_PATTERN.search(request.headers.get("accept-encoding", "")):
            headers["content-encoding"] = "gzip"
            return Response(self._gzip_bytes, headers=headers, media_type="application/json")
        return Response(self._json_bytes, headers=headers, media_type="application/json")
