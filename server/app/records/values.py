"""The field types and composite values of which records are made."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from app.fields import ApiModel, CalendarDate, Identifier, OneDecimal, Storable

MAX_IMAGE_SIDE_PIXELS = 4096

Sex = Literal["F", "M", "other"]
CycleStatus = Literal["open", "closed"]
Phase = Literal["pre", "post"]
ImageView = Literal["front", "back", "left", "right"]
ListItemKind = Literal["position", "posture", "bodyArea"]

Name = Annotated[str, Field(min_length=1, max_length=60, pattern=r"\S"), Storable]
Label = Annotated[str, Field(max_length=60), Storable]
FreeText = Annotated[str, Field(max_length=20_000), Storable]
Phone = Annotated[str, Field(max_length=40), Storable]
ContactEmail = Annotated[str, Field(max_length=254), Storable]
# Without fail_fast, each invalid item of a long list adds an error to the response.
IdentifierList = Annotated[list[Identifier], Field(max_length=200, fail_fast=True)]

PainScore = Annotated[int, Field(strict=True, ge=0, le=10)]
JointAngle = Annotated[float, Field(strict=True, ge=0, le=180), OneDecimal]
CobbAngle = Annotated[float, Field(strict=True, ge=0, le=90), OneDecimal]
TrunkRotation = Annotated[float, Field(strict=True, ge=0, le=45), OneDecimal]
Gibbosity = Annotated[float, Field(strict=True, ge=0, le=150), OneDecimal]
PixelCoordinate = Annotated[float, Field(strict=True, ge=0, le=MAX_IMAGE_SIDE_PIXELS)]
PixelLength = Annotated[int, Field(ge=1, le=MAX_IMAGE_SIDE_PIXELS)]


def require_all_properties(schema: dict[str, Any]) -> None:  # Any: JSON Schema is untyped.
    schema["required"] = list(schema["properties"])
    for property_schema in schema["properties"].values():
        property_schema.pop("default", None)


# A response carries every field, including those that a request may omit.
RESPONSE_CONFIG = ConfigDict(json_schema_extra=require_all_properties)


class MedicalHistory(ApiModel):
    pathologies: FreeText
    surgery: FreeText
    trauma: FreeText
    medication: FreeText
    lifestyle: FreeText


class Consent(ApiModel):
    given_on: CalendarDate
    withdrawn_on: CalendarDate | None


class ScoliosisWrite(ApiModel):
    curve_type: Literal["thoracic", "lumbar", "thoracolumbar", "double"] | None = None
    side: Literal["left", "right"] | None = None
    cobb_deg: CobbAngle | None = None
    second_cobb_deg: CobbAngle | None = None
    trunk_rotation_deg: TrunkRotation | None = None
    gibbosity_mm: Gibbosity | None = None
    notes: FreeText = ""


class Scoliosis(ScoliosisWrite):
    model_config = RESPONSE_CONFIG


class IncorrectPosture(ApiModel):
    position_id: UUID
    posture_id: UUID


class ImagePoint(ApiModel):
    x: PixelCoordinate
    y: PixelCoordinate
