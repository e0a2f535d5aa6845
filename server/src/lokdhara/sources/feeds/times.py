"""Reads feed timestamps. feedparser's own reader takes IST and a missing zone as UTC."""

import re
import unicodedata
from datetime import UTC, datetime, timedelta, timezone, tzinfo

from dateutil import parser as date_parser

# The zone names of RFC 822, plus India's. dateutil resolves UTC, GMT and Z itself.
ZONE_OFFSET_HOURS = {
    "IST": 5.5,
    "UT": 0,
    "EST": -5,
    "EDT": -4,
    "CST": -6,
    "CDT": -5,
    "MST": -7,
    "MDT": -6,
    "PST": -8,
    "PDT": -7,
}

HINDI_MONTH_PATTERNS = {
    "Jan": "जनवरी",
    "Feb": "फरवरी",
    "Mar": "मार्च",
    "Apr": "अप्रैल",
    "May": "मई",
    "Jun": "जून",
    "Jul": "जुलाई",
    "Aug": "अगस्त",
    "Sep": "सितंबर|सितम्बर",
    "Oct": "अक्टूबर|अक्तूबर",
    "Nov": "नवंबर|नवम्बर",
    "Dec": "दिसंबर|दिसम्बर",
}

# Applied in order, before dateutil reads the text.
REPLACEMENTS = (
    (re.compile("\N{DEVANAGARI SIGN NUKTA}"), ""),
    *((re.compile(pattern), month) for month, pattern in HINDI_MONTH_PATTERNS.items()),
    # The weekday is redundant, and is often localised or abbreviated in a non-standard way.
    (re.compile(r"^[^\d\s,]+,"), ""),
    # dateutil refuses "Jan 9 | 5:49 PM", and drops the minutes of "5.49 PM".
    (re.compile(r"\|"), " "),
    (re.compile(r"(?<= )(\d\d?)\.(\d\d)(?= ?[AP]M)", re.IGNORECASE), r"\1:\2"),
    # A comment or a zone name after the offset, as in "+0530 (India)" or "+0530 IST".
    (re.compile(r" *\(.*\)$"), ""),
    (re.compile(r"(\+\d\d?:?\d\d) [A-Z]{3}$"), r"\1"),
    # dateutil follows POSIX, where GMT+5:30 is west of Greenwich. Feeds mean east.
    (re.compile(r"(?:GMT|UTC|IST)\s*(?=[+-]\d)"), ""),
    (re.compile(r"\+(\d{3})$"), r"+0\1"),
)
# WordPress writes year -0001, and .NET year 0001, for a date that is not set.
UNSET_YEAR_PATTERN = re.compile(r"(?<![.\d])0001\b")
YEAR_FIRST_PATTERN = re.compile(r"\D*\d{4}")
UNIX_TIME_PATTERN = re.compile(r"(?P<seconds>1\d{9})(?:\d{3})?")
UNIX_EPOCH_YEAR = 1970


def parse_feed_time(text: str, *, time_zone: tzinfo, day_first: bool) -> datetime:
    """Return `text` in UTC, or raise ValueError.

    `time_zone` applies when `text` names no zone. `day_first` decides dates such as 04/03/2027.
    """
    text = unicodedata.normalize("NFD", text.strip())
    if unix_time := UNIX_TIME_PATTERN.fullmatch(text):
        return datetime.fromtimestamp(int(unix_time["seconds"]), UTC)
    for pattern, replacement in REPLACEMENTS:
        text = pattern.sub(replacement, text)

    def resolve_zone(name: str | None, offset_seconds: int | None) -> tzinfo:
        if offset_seconds is not None:
            return timezone(timedelta(seconds=offset_seconds))
        if name is None:
            return time_zone
        if name not in ZONE_OFFSET_HOURS:
            raise ValueError(f"unknown time zone {name}")
        return timezone(timedelta(hours=ZONE_OFFSET_HOURS[name]))

    try:
        parsed_time = date_parser.parse(
            text,
            default=datetime(UNIX_EPOCH_YEAR, 1, 1, tzinfo=time_zone),
            dayfirst=day_first and not YEAR_FIRST_PATTERN.match(text),
            tzinfos=resolve_zone,
        )
        if parsed_time.year <= UNIX_EPOCH_YEAR or UNSET_YEAR_PATTERN.search(text):
            raise ValueError("the year is missing or a placeholder")
        return parsed_time.astimezone(UTC)
    except OverflowError as error:
        raise ValueError("a number is out of range") from error
