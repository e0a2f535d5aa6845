"""The reply of the weather source, with its validation rules."""

from datetime import date
from typing import Annotated, Self

from pydantic import BeforeValidator, Field, StringConstraints, field_validator, model_validator

from lokdhara.schemas import CLEAN_TEXT, ApiModel, UtcDatetime

# Wider than any metro's records; narrow enough to reject sentinels such as 99.9 and -999.
MIN_TEMPERATURE_C = -10
MAX_TEMPERATURE_C = 55
MAX_CONDITION_LENGTH = 300
MAX_REPORT_DAY_COUNT = 31


def _reject_boolean(value: object) -> object:
    if isinstance(value, bool):
        raise ValueError("expected a number, not a boolean")
    return value


Temperature = Annotated[
    float,
    Field(ge=MIN_TEMPERATURE_C, le=MAX_TEMPERATURE_C, allow_inf_nan=False),
    BeforeValidator(_reject_boolean),
]
ConditionText = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_CONDITION_LENGTH), CLEAN_TEXT
]


class _DaySummary(ApiModel):
    high_c: Temperature
    low_c: Temperature
    condition: ConditionText

    @model_validator(mode="after")
    def check_temperature_order(self) -> Self:
        if self.low_c > self.high_c:
            raise ValueError(f"lowC {self.low_c:g} is above highC {self.high_c:g}")
        return self


class ReportDay(_DaySummary):
    date: date


class WeatherReport(_DaySummary):
    city_id: Annotated[str, CLEAN_TEXT] | None = None
    temp_c: Temperature
    forecast: list[ReportDay] = Field(min_length=1, max_length=MAX_REPORT_DAY_COUNT)
    fetched_at: UtcDatetime | None = None

    @field_validator("forecast")
    @classmethod
    def sort_distinct_days(cls, days: list[ReportDay]) -> list[ReportDay]:
        if len({day.date for day in days}) < len(days):
            raise ValueError("a date occurs more than once")
        return sorted(days, key=lambda day: day.date)
