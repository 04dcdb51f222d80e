"""Compares answers, ignoring case, spacing and punctuation."""

import re

# A separator between two numbers is significant ("1, 23" is not "12, 3"), unless
# it precedes the inward code of a postcode.
NUMBER_SEPARATOR = re.compile(r"(?<=\d)[\W_]+(?=\d)(?!\d[a-z]{2}\b)")
# Unicode classes U+02BC, the modifier apostrophe, as a letter.
IGNORED_CHARACTERS = re.compile(r"[\W_\u02bc]+")
TITLE_PREFIX = re.compile(r"^((dr|doctor|prof|professor)\b\W*)+", re.IGNORECASE)
# The comparison keys of "-", "N/A" and other text that stands for no answer.
BLANK_KEYS = {"", "na", "notapplicable", "tbc"}


def build_comparison_key(text: str) -> str:
    parts = NUMBER_SEPARATOR.split(text.casefold())
    return " ".join(IGNORED_CHARACTERS.sub("", part) for part in parts)


def is_same_text(first: str, second: str) -> bool:
    return build_comparison_key(first) == build_comparison_key(second)


def is_blank(answer: object) -> bool:
    if isinstance(answer, str):
        return build_comparison_key(answer) in BLANK_KEYS
    if isinstance(answer, list):
        return all(map(is_blank, answer))
    return answer is None


def remove_title(name: str) -> str:
    return TITLE_PREFIX.sub("", name)


def remove_spacing(text: str) -> str:
    return "".join(text.split())
