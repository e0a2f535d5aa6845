"""Rough monthly climates for the weather stand-in. The values are estimates, not measurements."""

from dataclasses import dataclass

FOGGY = ("Dense fog", "Haze", "Shallow fog in the morning", "Mainly clear sky", "Cold day")
HAZY = ("Partly cloudy sky with haze", "Clear", "Partly cloudy", "Haze", "Sunny")
DRY = ("Clear", "Hazy sunshine", "Mainly clear sky", "Partly cloudy", "Sunny and windy")
MILD = ("Partly cloudy", "Generally cloudy sky", "Mainly clear sky", "Partly cloudy sky")
HOT = ("Heat wave", "Dust storm", "Sunny", "Strong surface winds during the day", "Clear")
STORMY = ("Partly cloudy", "Thunderstorm with rain", "Sunny", "Thundershowers towards evening")
SHOWERY = ("Generally cloudy sky with light rain", "Partly cloudy", "Rain", "Overcast")
WET = ("Heavy rain", "A few spells of rain", "Thunderstorm", "Overcast", "Drizzle")


@dataclass(frozen=True, kw_only=True)
class Climate:
    """Each field has one value for each month, starting with January."""

    highs_c: tuple[int, ...]
    lows_c: tuple[int, ...]
    conditions: tuple[tuple[str, ...], ...]


CLIMATES_BY_CITY_ID = {
    "del": Climate(
        highs_c=(20, 24, 30, 37, 41, 39, 35, 34, 34, 33, 28, 23),
        lows_c=(7, 11, 16, 22, 26, 28, 27, 27, 25, 20, 13, 8),
        conditions=(FOGGY, HAZY, DRY, HOT, HOT, HOT, WET, WET, SHOWERY, HAZY, HAZY, FOGGY),
    ),
    "bom": Climate(
        highs_c=(31, 32, 33, 33, 34, 32, 30, 30, 31, 34, 34, 32),
        lows_c=(18, 19, 22, 25, 27, 27, 26, 25, 25, 24, 22, 19),
        conditions=(DRY, HAZY, DRY, DRY, MILD, WET, WET, WET, WET, STORMY, HAZY, HAZY),
    ),
    "ccu": Climate(
        highs_c=(25, 29, 33, 35, 36, 34, 33, 32, 32, 32, 30, 27),
        lows_c=(14, 17, 22, 25, 27, 27, 27, 26, 26, 24, 20, 15),
        conditions=(HAZY, HAZY, DRY, STORMY, STORMY, WET, WET, WET, WET, SHOWERY, DRY, HAZY),
    ),
    "maa": Climate(
        highs_c=(29, 31, 33, 35, 38, 37, 35, 35, 34, 32, 30, 29),
        lows_c=(21, 22, 24, 27, 28, 28, 26, 26, 26, 25, 23, 22),
        conditions=(SHOWERY, DRY, DRY, DRY, DRY, MILD, STORMY, STORMY, STORMY, WET, WET, WET),
    ),
    "blr": Climate(
        highs_c=(28, 31, 33, 34, 33, 30, 28, 28, 29, 28, 27, 27),
        lows_c=(16, 18, 20, 22, 22, 20, 20, 20, 20, 20, 18, 16),
        conditions=(MILD, DRY, DRY, STORMY, STORMY, SHOWERY, SHOWERY, WET, WET, WET, MILD, MILD),
    ),
    "hyd": Climate(
        highs_c=(29, 32, 36, 38, 40, 35, 31, 30, 31, 31, 30, 29),
        lows_c=(16, 18, 21, 25, 27, 24, 23, 22, 22, 21, 18, 15),
        conditions=(HAZY, DRY, DRY, DRY, STORMY, SHOWERY, WET, WET, WET, STORMY, MILD, DRY),
    ),
    "amd": Climate(
        highs_c=(28, 31, 36, 40, 42, 39, 33, 32, 34, 36, 33, 30),
        lows_c=(12, 15, 20, 24, 27, 28, 26, 25, 25, 22, 17, 13),
        conditions=(DRY, DRY, DRY, HOT, HOT, STORMY, WET, WET, SHOWERY, DRY, HAZY, HAZY),
    ),
    "pnq": Climate(
        highs_c=(30, 32, 36, 38, 37, 32, 28, 28, 29, 32, 31, 30),
        lows_c=(11, 13, 16, 20, 23, 23, 22, 22, 21, 19, 15, 12),
        conditions=(MILD, DRY, DRY, DRY, STORMY, WET, WET, SHOWERY, SHOWERY, STORMY, DRY, DRY),
    ),
}
