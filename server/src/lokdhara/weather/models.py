from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lokdhara.database import ID_TYPE, Base


class WeatherRecord(Base):
    """The last valid WeatherReport of a city."""

    __tablename__ = "weather_records"

    city_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    report: Mapped[dict[str, Any]] = mapped_column(JSONB)
    fetched_at: Mapped[datetime]
