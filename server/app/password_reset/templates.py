"""The reset email in each language of the app. The translations are model-written."""

from typing import NamedTuple

from app.fields import Language


class EmailTemplate(NamedTuple):
    subject: str
    body: str


RESET_EMAIL_TEMPLATES: dict[Language, EmailTemplate] = {
    "en": EmailTemplate(
        subject="Reset your Aplomb password",
        body=(
            "Enter this code in Aplomb to choose a new password:\n\n{code}\n\n"
            "The code works once and expires in {minutes} minutes.\n\n"
            "If you did not ask for it, ignore this email. Your password has not changed.\n"
        ),
    ),
    "it": EmailTemplate(
        subject="Reimposta la tua password di Aplomb",
        body=(
            "Inserisci questo codice in Aplomb per scegliere una nuova password:\n\n{code}\n\n"
            "Il codice può essere usato una sola volta e scade tra {minutes} minuti.\n\n"
            "Se non lo hai richiesto, ignora questa email. La tua password non è cambiata.\n"
        ),
    ),
    "fr": EmailTemplate(
        subject="Réinitialisez votre mot de passe Aplomb",
        body=(
            "Saisissez ce code dans Aplomb pour choisir un nouveau mot de passe\u00a0:\n\n"
            "{code}\n\n"
            "Ce code est à usage unique et expire dans {minutes} minutes.\n\n"
            "Si vous ne l\u2019avez pas demandé, ignorez cet e-mail. "
            "Votre mot de passe n\u2019a pas changé.\n"
        ),
    ),
    "es": EmailTemplate(
        subject="Restablece tu contraseña de Aplomb",
        body=(
            "Introduce este código en Aplomb para elegir una nueva contraseña:\n\n{code}\n\n"
            "El código es de un solo uso y caduca en {minutes} minutos.\n\n"
            "Si no lo has solicitado, ignora este correo. Tu contraseña no ha cambiado.\n"
        ),
    ),
    "pt-BR": EmailTemplate(
        subject="Redefina sua senha do Aplomb",
        body=(
            "Digite este código no Aplomb para escolher uma nova senha:\n\n{code}\n\n"
            "O código só pode ser usado uma vez e expira em {minutes} minutos.\n\n"
            "Se você não o solicitou, ignore este e-mail. Sua senha não foi alterada.\n"
        ),
    ),
}
