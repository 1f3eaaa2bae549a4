"""Argon2 hashes of the editors' passwords."""

import typer
from pwdlib import PasswordHash

MIN_PASSWORD_LENGTH = 12

password_hasher = PasswordHash.recommended()


def print_password_hash() -> None:
    """Prompt for an editor's password and print its hash for BACKOFFICE_EDITORS."""
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True, err=True)
    if len(password) < MIN_PASSWORD_LENGTH:
        raise typer.BadParameter(
            f"password must have at least {MIN_PASSWORD_LENGTH} characters, got {len(password)}"
        )
    typer.echo(password_hasher.hash(password))
