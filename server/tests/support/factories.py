"""Valid request bodies. A keyword argument overrides the wire field of that name."""

import io
from uuid import uuid4

from PIL import Image

PASSWORD = "correct horse battery"
EARLIER = "2025-03-01T09:00:00.000Z"
INITIAL = "2025-03-01T10:00:00.000Z"
LATER = "2025-03-01T11:00:00.000Z"
LATEST = "2025-03-01T12:00:00.000Z"


def create_id():
    return str(uuid4())


def build_credentials(**overrides):
    return {"email": f"{uuid4().hex}@example.com", "password": PASSWORD} | overrides


def build_record(**fields):
    return {"id": create_id(), "updatedAt": INITIAL} | fields


def build_history(**overrides):
    sections = ["pathologies", "surgery", "trauma", "medication", "lifestyle"]
    return dict.fromkeys(sections, "") | overrides


def build_patient(**overrides):
    return build_record(firstName="Hélène", lastName="Lefèvre", history=build_history()) | overrides


def build_cycle(patient, **overrides):
    cycle = build_record(
        patientId=patient["id"],
        startDate="2025-03-01",
        bodyAreaIds=[],
        historyText="",
        status="open",
    )
    return cycle | overrides


def build_session(cycle, **overrides):
    session = build_record(
        patientId=cycle["patientId"],
        cycleId=cycle["id"],
        date="2025-03-01",
        gprOverview="",
        scoliosisEnabled=False,
        retractionCells=[],
        notes="",
    )
    return session | overrides


def build_scoliosis(**overrides):
    return {
        "curveType": "double",
        "side": "right",
        "cobbDeg": 24.5,
        "secondCobbDeg": 18,
        "trunkRotationDeg": 7,
        "gibbosityMm": 12,
        "notes": "",
    } | overrides


def build_rebalancing_record(session, **overrides):
    record = build_record(
        patientId=session["patientId"],
        sessionId=session["id"],
        phase="pre",
        incorrectPostureIds=None,
        nrs=None,
        angleDeg=None,
        angleJoint="",
    )
    return record | overrides


def build_incorrect_postures(count):
    return [{"positionId": create_id(), "postureId": create_id()} for _ in range(count)]


def build_list_item(**overrides):
    return build_record(kind="bodyArea", name="Lumbar", order=0, archived=False) | overrides


def build_session_conflict(session, **overrides):
    conflict = build_record(
        collection="sessions",
        recordId=session["id"],
        patientId=session["patientId"],
        discardedValues={"notes": "discarded"},
    )
    return conflict | overrides


def build_edit(row, updated_at=LATER, **changes):
    """Return the PUT body with which the app saves `changes` to its copy `row`."""
    base_values = {name: row[name] for name in changes}
    return row | changes | {"updatedAt": updated_at, "baseValues": base_values}


def build_batch_put(collection, body):
    return build_batch_delete(collection, body) | {"method": "put", "body": body}


def build_batch_delete(collection, row):
    return {
        "method": "delete",
        "collection": collection,
        "id": row["id"],
        "idempotencyKey": create_id(),
    }


def build_image_file(width=64, height=48, image_format="JPEG", mode="L", **save_options):
    file = io.BytesIO()
    image = Image.radial_gradient("L").resize((width, height)).convert(mode)
    image.save(file, image_format, **save_options)
    return file.getvalue()
