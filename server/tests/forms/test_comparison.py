import pytest

from tercet.forms.comparison import is_same_text


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Siân O'Brien-Łukasiewicz", "SIÂN O\u2019BRIEN łukasiewicz"),
        ("23 High St.,\nSE5 8AZ", "23 high st se58az"),
        ("12-14 High Street", "12 - 14 High Street"),
    ],
)
def test_is_same_text_ignores_case_spacing_and_punctuation(first, second):
    assert is_same_text(first, second)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Jon Mills", "John Mills"),
        ("Siân Mills", "Sian Mills"),
        ("Flat 1, 23 High Street", "Flat 12, 3 High Street"),
    ],
)
def test_is_same_text_distinguishes_letters_accents_and_numbers(first, second):
    assert not is_same_text(first, second)
