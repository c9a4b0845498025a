"""Response classes, and the error responses that routes declare in OpenAPI."""

from fastapi import Response
from isal import igzip
from starlette.datastructures import Headers
from starlette.types import Receive, Scope, Send

from app.fields import ApiModel

ResponseDeclarations = dict[int | str, dict[str, object]]

GZIP_LEVEL = 2


class RawJsonResponse(Response):
    """JSON that is already serialized, sent with gzip to a client that accepts it.

    ISA-L compresses a sync page about four times faster than the zlib of `GZipMiddleware`.
    """

    media_type = "application/json"

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        self.headers.add_vary_header("Accept-Encoding")
        if "gzip" in Headers(scope=scope).get("Accept-Encoding", ""):
            self.body = igzip.compress(self.body, compresslevel=GZIP_LEVEL)
            self.headers.update({"Content-Encoding": "gzip", "Content-Length": str(len(self.body))})
        await super().__call__(scope, receive, send)


class ErrorResponse(ApiModel):
    detail: str


class FieldError(ApiModel):
    loc: list[str | int]
    msg: str
    type: str

    def format_message(self) -> str:
        field_path = ".".join(str(part) for part in self.loc if part != "body")
        return f"{field_path}: {self.msg}"


class ValidationErrorResponse(ApiModel):
    detail: list[FieldError]


def declare_error(
    status_code: int, description: str, model: type[ApiModel] = ErrorResponse
) -> ResponseDeclarations:
    return {status_code: {"description": description, "model": model}}


def declare_file(media_type: str) -> ResponseDeclarations:
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


UNAUTHORIZED = declare_error(401, "The token is missing, invalid, expired or revoked")
INVALID_INPUT = declare_error(422, "A field is invalid", ValidationErrorResponse)
INVALID_BODY = declare_error(413, "The body is too large") | INVALID_INPUT
RATE_LIMITED = declare_error(429, "Too many attempts; see Retry-After")
