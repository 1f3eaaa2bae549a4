"""The anonymous identifier that every data request carries."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, HTTPException, status
from fastapi.security import APIKeyHeader

INSTALL_ID_HEADER = "X-Install-Id"


class InstallIdHeader(APIKeyHeader):
    def check_api_key(self, api_key: str | None) -> str:
        try:
            return str(UUID(api_key or ""))
        except ValueError:
            raise HTTPException(
                status.HTTP_401_UNAUTHORIZED,
                f"the {INSTALL_ID_HEADER} header must be a UUID",
                headers={"WWW-Authenticate": "APIKey"},
            ) from None


install_id_scheme = InstallIdHeader(
    name=INSTALL_ID_HEADER,
    scheme_name="InstallId",
    description="A random UUID that the app creates on its first launch.",
)


async def parse_install_id(value: Annotated[str, Depends(install_id_scheme)]) -> UUID:
    return UUID(value)


InstallId = Annotated[UUID, Depends(parse_install_id)]
