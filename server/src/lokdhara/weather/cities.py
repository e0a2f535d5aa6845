"""The metropolitan cities, in the order of GET /weather."""

from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

INDIA_TIME_ZONE = ZoneInfo("Asia/Kolkata")


@dataclass(frozen=True, kw_only=True)
class City:
    id: str
    name: str
    name_hi: str
    lat: float
    lon: float


CITIES = (
    City(id="del", name="Delhi", name_hi="दिल्ली", lat=28.61, lon=77.21),
    City(id="bom", name="Mumbai", name_hi="मुंबई", lat=19.08, lon=72.88),
    City(id="ccu", name="Kolkata", name_hi="कोलकाता", lat=22.57, lon=88.36),
    City(id="maa", name="Chennai", name_hi="चेन्नई", lat=13.08, lon=80.27),
    City(id="blr", name="Bengaluru", name_hi="बेंगलुरु", lat=12.97, lon=77.59),
    City(id="hyd", name="Hyderabad", name_hi="हैदराबाद", lat=17.39, lon=78.49),
    City(id="amd", name="Ahmedabad", name_hi="अहमदाबाद", lat=23.02, lon=72.57),
    City(id="pnq", name="Pune", name_hi="पुणे", lat=18.52, lon=73.86),
)
CITIES_BY_ID = {city.id: city for city in CITIES}


def get_india_date(time: datetime) -> date:
    return time.astimezone(INDIA_TIME_ZONE).date()
