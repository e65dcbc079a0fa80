"""Request dependencies that identify the caller."""

from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request

INSTALL_ID_HEADER = "X-Install-Id"


async def get_install_id(install_id: Annotated[UUID, Header(alias=INSTALL_ID_HEADER)]) -> UUID:
    return install_id


async def get_client_address(request: Request) -> str:
    """Return the rate-limit key of the client: its IPv4 address or its IPv6 /64 network."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        # One subscriber controls a whole /64.
        return str(address.ipv4_mapped or ip_network((address.packed, 64), strict=False))
    return host


InstallId = Annotated[UUID, Depends(get_install_id)]
ClientAddress = Annotated[str, Depends(get_client_address)]
