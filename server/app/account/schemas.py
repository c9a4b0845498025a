from app.auth.schemas import NewPassword, PasswordAttempt
from app.fields import ApiModel


class ChangePasswordRequest(ApiModel):
    current_password: PasswordAttempt
    new_password: NewPassword


class DeleteAccountRequest(ApiModel):
    current_password: PasswordAttempt
