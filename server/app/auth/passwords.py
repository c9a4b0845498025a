import unicodedata

from passlib.context import CryptContext

# Plain bcrypt reads only the first 72 bytes of a password.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    """Make composed and decomposed accents equal, since keyboards produce either."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return password_context.hash(normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return False for a `password_hash` of None, after as much time as a real check takes."""
    return password_context.verify(normalize_password(password), password_hash)
