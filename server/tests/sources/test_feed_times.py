from datetime import UTC, datetime

import pytest

from tests.clock import NOW
from tests.sources.feed_documents import build_item, read_item


def read_time(text, **source_fields):
    return read_item(build_item(pubDate=text), **source_fields).published_at


@pytest.mark.parametrize(
    "text",
    [
        "Sat, 28 Mar 2020 10:00:00 IST",
        "Mar 28, 2020 | 10:00 AM IST",
        "28 Mar 2020, 4.30 am GMT",
        "Sat, 28 Mar 2020 10:00:00 +5:30",
        "Sat, 28 Mar 2020 10:00:00 +530",
        "Sat, 28 Mar 2020 10:00:00 +0530 IST",
        "2020-03-28T10:00:00+05:30",
        "<![CDATA[Sat, 28 Mar 2020 10:00:00 IST]]>",
        "\n   2020-03-28T10:00:00+05:30  ",
        "Saturday, March 28, 2020, 10:00 GMT +5:30",
        "Sat Mar 28 2020 10:00:00 GMT+0530 (India Standard Time)",
        "शनि, 28 मार्च 2020 10:00:00 +0530",
        "२८ मार्च २०२० १०:००",
        "Sat, 28 Mar 2020 04:30:00 GMT",
        "Sat, 28 Mar 2020 00:30:00 EDT",
        "2020-03-28T04:30:00.000Z",
        "1585369800",
        "2020-03-28 10:00:00",
        "28-03-2020 10:00",
        "Sat, Mar 28 2020 10:00:00 AM",
    ],
)
def test_reads_time_format(text):
    assert read_time(text) == datetime(2020, 3, 28, 4, 30, tzinfo=UTC)


def test_time_without_zone_uses_source_time_zone():
    time = read_time("2020-03-28 10:00", time_zone="Asia/Dubai")

    assert time == datetime(2020, 3, 28, 6, 0, tzinfo=UTC)


@pytest.mark.parametrize("text", ["04/03/2020 10:00", "2020-03-04 10:00", "Wed 2020/03/04 10:00"])
def test_day_comes_first_unless_year_does(text):
    assert read_time(text).month == 3


def test_month_comes_first_when_day_first_is_false():
    assert read_time("04/03/2020 10:00", day_first=False).month == 4


@pytest.mark.parametrize(
    "text",
    [
        "10:00",
        "0000-00-00 00:00:00",
        "Thu, 01 Jan 1970 05:30:00 +0530",
        "Wed, 30 Nov -0001 00:00:00 +0000",
        "28 Mar 2020 10:00 XYZ",
        "28 Mar 2020 10:00 +9900",
        "9" * 40,
    ],
)
def test_unreadable_time_is_replaced_by_current_time(text):
    assert read_time(text) == NOW
