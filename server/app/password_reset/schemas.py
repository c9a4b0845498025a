from typing import Annotated

from pydantic import BeforeValidator, Field

from app.auth.schemas import AccountEmail, NewPassword
from app.fields import ApiModel, Language

CODE_LENGTH = 8


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


class ResetRequest(ApiModel):
    email: AccountEmail
    language: Language = "en"


class ResetConfirmRequest(ApiModel):
    email: AccountEmail
    code: Annotated[
        str, Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(remove_whitespace)
    ]
    password: NewPassword
