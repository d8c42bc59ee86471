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
        self.set_extra_headers({})

    def set_extra_headers(self, extra_headers: dict[str, str]) -> None:
        """Rebuild the responses, which all requests share."""
        # The ETag is weak because both encodings share it.
        headers = {
            "etag": f"W/{self._quoted_hash}",
            "cache-control": "no-cache",
            "vary": "Accept-Encoding",
        } | extra_headers
        gzip_headers = headers | {"content-encoding": "gzip"}
        self._not_modified_response = Response(status_code=304, headers=headers)
        self._gzip_response = Response(self._gzip_bytes, headers=gzip_headers, media_type="application/json")
        self._plain_response = Response(self._json_bytes, headers=headers, media_type="application/json")

    def select_response(self, request: Request) -> Response:
        if self._quoted_hash in request.headers.get("if-none-match", ""):
            return self._not_modified_response
        if GZIP_ACCEPTED_PATTERN.search(request.headers.get("accept-encoding", "")):
            return self._gzip_response
        return self._plain_response
