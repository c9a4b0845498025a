from fastapi import APIRouter

from app.fields import Timestamp
from app.http.responses import INVALID_BODY, RawJsonResponse
from app.sync import pull, push
from app.sync.context import SYNC_ERRORS, CurrentSyncContext
from app.sync.schemas import BatchRequest, BatchResponse, SyncPage

router = APIRouter(prefix="/sync", tags=["sync"], responses=SYNC_ERRORS)


@router.get("", response_model=SyncPage)
def pull_changes(context: CurrentSyncContext, since: Timestamp | None = None) -> RawJsonResponse:
    """Return one page of the changes after the cursor `since`."""
    return RawJsonResponse(pull.read_page(context=context, since=since))


@router.post("", response_model=BatchResponse, responses=INVALID_BODY)
def push_writes(body: BatchRequest, context: CurrentSyncContext) -> RawJsonResponse:
    """Apply the writes in order. A refused write does not stop the others."""
    return RawJsonResponse(push.push_batch(context=context, entries=body.writes))
