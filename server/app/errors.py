"""Refusals that services raise. A message never quotes the request's content."""

from collections.abc import Iterable, Mapping
from typing import ClassVar, Self

from app.http.responses import FieldError


class ApiError(Exception):
    status_code: ClassVar[int]

    def get_detail(self) -> object:
        return str(self)

    def get_headers(self) -> dict[str, str]:
        return {}


class BadRequestError(ApiError):
    status_code = 400


class UnauthorizedError(ApiError):
    status_code = 401

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class GoneError(ApiError):
    status_code = 410


class ContentTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422

    def __init__(self, errors: Iterable[Mapping[str, object]]) -> None:
        # FieldError drops the `input` and `ctx` of a pydantic error, which echo the request.
        self.field_errors = [FieldError.model_validate(error) for error in errors]
        super().__init__("; ".join(error.format_message() for error in self.field_errors))

    @classmethod
    def for_field(cls, field_name: str, message: str) -> Self:
        return cls([{"loc": ["body", field_name], "msg": message, "type": "value_error"}])

    def get_detail(self) -> object:
        return self.field_errors


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Too many attempts; retry after {retry_after_seconds} seconds")
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
