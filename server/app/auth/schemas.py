from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from app.fields import ApiModel, Storable, Timestamp


def normalize_email(email: str) -> str:
    try:
        # test_environment admits the reserved .test domain, which staging servers use.
        result = validate_email(email.strip(), check_deliverability=False, test_environment=True)
    except EmailNotValidError:
        # The library's message quotes parts of the input.
        raise ValueError("value must be an email address") from None
    return result.normalized.lower()


AccountEmail = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
NewPassword = Annotated[str, Field(min_length=8, max_length=128), Storable]
# A short attempt is a wrong password, not a malformed request.
PasswordAttempt = Annotated[str, Field(min_length=1, max_length=128), Storable]


class RegisterRequest(ApiModel):
    email: AccountEmail
    password: NewPassword


class LoginRequest(ApiModel):
    email: AccountEmail
    password: PasswordAttempt


class User(ApiModel):
    id: UUID
    email: str
    created_at: Timestamp


class AuthResponse(ApiModel):
    token: str
    user: User
