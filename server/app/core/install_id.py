"""The anonymous identifier that every data request carries."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, HTTPException, Security, status
from fastapi.security import APIKeyHeader

INSTALL_ID_HEADER = "X-Install-Id"

install_id_scheme = APIKeyHeader(
    name=INSTALL_ID_HEADER,
    scheme_name="InstallId",
    description="A random UUID that the app creates on its first launch.",
    auto_error=False,
)


async def parse_install_id(value: Annotated[str | None, Security(install_id_scheme)]) -> UUID:
    try:
        return UUID(value or "")
    except ValueError:
        raise HTTPException(
            status.HTTP_401_UNAUTHORIZED,
            f"the {INSTALL_ID_HEADER} header must be a UUID",
            headers={"WWW-Authenticate": "APIKey"},
        ) from None


InstallId = Annotated[UUID, Depends(parse_install_id)]
