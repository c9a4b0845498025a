from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import to_json

from app.errors import ApiError, InvalidInputError
from app.http.responses import RawJsonResponse


def add_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return RawJsonResponse(
            to_json({"detail": error.get_detail()}),
            status_code=error.status_code,
            headers=error.get_headers(),
        )

    @api.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        return await handle_api_error(request, InvalidInputError(error.errors()))
