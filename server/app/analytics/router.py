from fastapi import APIRouter, Depends, HTTPException, Request, status
from limits import RateLimitItemPerMinute
from limits.strategies import RateLimiter

from app.analytics.queries import insert_events
from app.analytics.schemas import AnalyticsBatch
from app.core.api_database import ApiSession
from app.core.errors import describe_errors
from app.core.install_id import InstallId

INSTALL_RATE_LIMIT = RateLimitItemPerMinute(30)
# Bounds a client that invents InstallIds. It is high because carriers share addresses.
ADDRESS_RATE_LIMIT = RateLimitItemPerMinute(600)

router = APIRouter(tags=["analytics"])


async def enforce_rate_limits(request: Request, install_id: InstallId) -> None:
    """Count the request in the worker's memory, where each key expires after a minute."""
    limiter: RateLimiter = request.state.rate_limiter
    address = request.client.host if request.client else ""
    for limit, key in [(ADDRESS_RATE_LIMIT, address), (INSTALL_RATE_LIMIT, str(install_id))]:
        if not limiter.hit(limit, key):
            raise HTTPException(
                status.HTTP_429_TOO_MANY_REQUESTS,
                f"the rate limit of {limit} is exceeded",
                headers={"Retry-After": str(limit.get_expiry())},
            )


@router.post(
    "/events",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(enforce_rate_limits)],
    responses=describe_errors(400, 429) | {413: {"description": "Content Too Large"}},
)
async def record_events(session: ApiSession, install_id: InstallId, batch: AnalyticsBatch) -> None:
    await insert_events(session, install_id, batch.events)
