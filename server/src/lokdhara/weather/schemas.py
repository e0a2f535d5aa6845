from datetime import date

from pydantic import Field

from lokdhara.schemas import ApiModel, UtcDatetime
from lokdhara.weather.conditions import ConditionCode


class ForecastDay(ApiModel):
    date: date
    high_c: float
    low_c: float
    condition: str
    condition_code: ConditionCode


class CityWeather(ApiModel):
    city_id: str
    name: str
    name_hi: str
    lat: float
    lon: float
    temp_c: float
    condition: str = Field(description="The source's text, which may be a sentence.")
    condition_code: ConditionCode
    high_c: float = Field(description="For India's date at fetchedAt.")
    low_c: float = Field(description="For India's date at fetchedAt.")
    forecast: list[ForecastDay] = Field(description="Up to 5 days, none before today in India.")
    fetched_at: UtcDatetime
