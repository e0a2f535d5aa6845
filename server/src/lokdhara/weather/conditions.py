"""Maps the source's condition text, a word or a sentence, to a code that the app can draw."""

import re
import unicodedata
from enum import StrEnum


class ConditionCode(StrEnum):
    CYCLONE = "cyclone"
    HAIL = "hail"
    THUNDERSTORM = "thunderstorm"
    DUST = "dust"
    HEAVY_RAIN = "heavyRain"
    LIGHT_RAIN = "lightRain"
    RAIN = "rain"
    FOG = "fog"
    HEAT = "heat"
    COLD = "cold"
    HAZE = "haze"
    WIND = "wind"
    PARTLY_CLOUDY = "partlyCloudy"
    CLOUDY = "cloudy"
    CLEAR = "clear"
    UNKNOWN = "unknown"


# The first match wins: severe before mild, specific before general. Hindi terms have no nukta.
_PATTERNS_BY_CODE = {
    ConditionCode.CYCLONE: r"\bcyclone|\bcyclonic storm|चक्रवात",
    ConditionCode.HAIL: r"\bhail|ओले|ओलावृष्टि",
    ConditionCode.THUNDERSTORM: r"\bthunder|\blightning|\bt ?storm|गरज|वज्रपात",
    ConditionCode.DUST: r"\bdust|\bsand|धूल|आ[ँं]धी",
    ConditionCode.HEAVY_RAIN: r"\b(heavy|intense) (spells? of )?(rain|shower)|भारी (बारिश|वर्षा)",
    ConditionCode.LIGHT_RAIN: r"\blight (rain|shower)|\bdrizzl|हल्की (बारिश|वर्षा)|बू[ँं]दा",
    ConditionCode.RAIN: r"\brain|\bshower|बारिश|वर्षा|बौछार",
    ConditionCode.FOG: r"\bfog|\bmist|कोहर|कुहासा",
    ConditionCode.HEAT: r"\bheat ?wave|(^| )लू( |$)|भीषण गर्मी",
    ConditionCode.COLD: r"\bcold ?(wave|day)|शीत ?लहर",
    ConditionCode.HAZE: r"\bhaz[ey]|\bsmog|\bsmok[ey]|धुंध",
    ConditionCode.WIND: r"\bwindy|\b(strong|gusty) (surface )?wind|\bsquall|\bgale|तेज हवा",
    ConditionCode.PARTLY_CLOUDY: r"\b(partly|partially|few|scattered) (cloud|sunny)|आंशिक.* बादल",
    ConditionCode.CLOUDY: r"\bcloud(s|y)?\b|\bovercast|बादल",
    ConditionCode.CLEAR: r"\bclear|\bsunny|\bfair\b|\bcloudless|साफ|धूप",
}
_NEGATED_PHRASE = re.compile(r"\b(no|without) [\w ]+?(?= but | with |[^\w ]|$)|\w+ unlikely")
_SEPARATORS = re.compile(r"[\s_-]+")
_NUKTA = "\u093c"


def classify_condition(text: str) -> ConditionCode:
    """Return the most severe condition that `text` names and does not negate."""
    folded_text = unicodedata.normalize("NFKD", text).casefold().replace(_NUKTA, "")
    affirmed_text = _NEGATED_PHRASE.sub("", _SEPARATORS.sub(" ", folded_text))
    for code, pattern in _PATTERNS_BY_CODE.items():
        if re.search(pattern, affirmed_text):
            return code
    return ConditionCode.UNKNOWN
