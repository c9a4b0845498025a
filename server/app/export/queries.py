"""The rows of the CSV files. Each column's label is its heading."""

from uuid import UUID

from sqlalchemy import ColumnElement, Executable, and_, case, func, select
from sqlalchemy.orm import aliased

from app.records.models import Patient, RebalancingRecord, TherapySession
from app.records.values import MedicalHistory

PATIENT_IDENTITY_COLUMNS = (
    Patient.id.label("Patient ID"),
    Patient.last_name.label("Last name"),
    Patient.first_name.label("First name"),
)
PATIENT_ORDER = (Patient.last_name, Patient.first_name, Patient.id)


def select_patients(owner_id: UUID) -> Executable:
    history_columns = [
        Patient.history[section].label(section.capitalize())
        for section in MedicalHistory.model_fields
    ]
    return (
        select(
            *PATIENT_IDENTITY_COLUMNS,
            Patient.birth_date.label("Date of birth"),
            Patient.sex.label("Sex"),
            Patient.phone.label("Phone"),
            Patient.email.label("Email"),
            Patient.occupation.label("Occupation"),
            Patient.precautions.label("Precautions"),
            Patient.notes.label("Notes"),
            *history_columns,
            Patient.records_consent["givenOn"].label("Records consent given"),
            Patient.records_consent["withdrawnOn"].label("Records consent withdrawn"),
            Patient.photo_consent["givenOn"].label("Photo consent given"),
            Patient.photo_consent["withdrawnOn"].label("Photo consent withdrawn"),
            Patient.archived.label("Archived"),
        )
        .where(Patient.owner_id == owner_id)
        .order_by(*PATIENT_ORDER)
    )


def select_session_results(owner_id: UUID) -> Executable:
    query = (
        select(
            *PATIENT_IDENTITY_COLUMNS,
            TherapySession.cycle_id.label("Cycle ID"),
            TherapySession.id.label("Session ID"),
            TherapySession.date.label("Date"),
        )
        .join_from(TherapySession, Patient, Patient.id == TherapySession.patient_id)
        .where(TherapySession.owner_id == owner_id, Patient.owner_id == owner_id)
        .order_by(*PATIENT_ORDER, TherapySession.date, TherapySession.id)
    )
    for phase in ("Pre", "Post"):
        record = aliased(RebalancingRecord)
        query = query.outerjoin(
            record,
            and_(
                record.owner_id == owner_id,
                record.session_id == TherapySession.id,
                record.phase == phase.lower(),
            ),
        ).add_columns(
            func.jsonb_array_length(record.incorrect_posture_ids).label(
                f"{phase} incorrect postures"
            ),
            record.nrs.label(f"{phase} pain (NRS)"),
            record.angle_deg.label(f"{phase} angle (°)"),
            record.angle_joint.label(f"{phase} joint"),
        )
    is_double_curve = TherapySession.scoliosis["curveType"].as_string() == "double"
    second_cobb_angle = case((is_double_curve, select_scoliosis_measurement("secondCobbDeg")))
    return query.add_columns(
        select_scoliosis_measurement("cobbDeg").label("Cobb angle (°)"),
        second_cobb_angle.label("Second Cobb angle (°)"),
        select_scoliosis_measurement("trunkRotationDeg").label("Trunk rotation (°)"),
        select_scoliosis_measurement("gibbosityMm").label("Gibbosity (mm)"),
        TherapySession.notes.label("Notes"),
    )


def select_scoliosis_measurement(field_name: str) -> ColumnElement[float]:
    """Select NULL while the overview is off, when the app keeps the value but does not show it."""
    return case((TherapySession.scoliosis_enabled, TherapySession.scoliosis[field_name].as_float()))
