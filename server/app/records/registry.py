from typing import NamedTuple

from app.records import models, schemas
from app.records.keys import Collection


class CollectionDefinition(NamedTuple):
    change_set_key: str
    model: type[models.RecordRow]
    schema: type[schemas.Record]
    write_schema: type[schemas.RecordWrite]


COLLECTIONS = {
    Collection.PATIENTS: CollectionDefinition(
        "patients", models.Patient, schemas.Patient, schemas.PatientWrite
    ),
    Collection.CYCLES: CollectionDefinition(
        "cycles", models.Cycle, schemas.Cycle, schemas.CycleWrite
    ),
    Collection.SESSIONS: CollectionDefinition(
        "sessions", models.TherapySession, schemas.Session, schemas.SessionWrite
    ),
    Collection.REBALANCING_RECORDS: CollectionDefinition(
        "rebalancingRecords",
        models.RebalancingRecord,
        schemas.RebalancingRecord,
        schemas.RebalancingRecordWrite,
    ),
    Collection.IMAGES: CollectionDefinition(
        "images", models.Image, schemas.Image, schemas.ImageWrite
    ),
    Collection.LIST_ITEMS: CollectionDefinition(
        "listItems", models.ListItem, schemas.ListItem, schemas.ListItemWrite
    ),
    Collection.PROFILES: CollectionDefinition(
        "profiles", models.Profile, schemas.Profile, schemas.ProfileWrite
    ),
    Collection.CONFLICTS: CollectionDefinition(
        "conflicts", models.Conflict, schemas.Conflict, schemas.ConflictWrite
    ),
}
