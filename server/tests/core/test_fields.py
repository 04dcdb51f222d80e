import pytest
from pydantic import TypeAdapter, ValidationError

from tercet.core import fields


@pytest.mark.parametrize(
    ("field_type", "value", "expected"),
    [
        (fields.PostcodeText, "se58az", "SE5 8AZ"),
        (fields.PostcodeText, " SE5  8AZ\n", "SE5 8AZ"),
        (fields.PostcodeText, "SE5\u00a08AZ\u200b", "SE5 8AZ"),
        (fields.Phone, "07700900123", "+447700900123"),
        (fields.Phone, "+44 7700 900123", "+447700900123"),
        (fields.Phone, "\u202a+44 (0)7700-900123\u202c", "+447700900123"),
        (fields.Email, " Jo@Example.ORG ", "jo@example.org"),
        (fields.Line, " Sia\u0302n \t Rees ", "Siân Rees"),
        (fields.Paragraph, "one\r\ntwo\r\n", "one\ntwo"),
    ],
)
def test_typed_input_is_normalised(field_type, value, expected):
    assert TypeAdapter(field_type).validate_python(value) == expected


@pytest.mark.parametrize(
    ("field_type", "value", "expected_code"),
    [
        (fields.PostcodeText, "SE5", "invalid_postcode"),
        (fields.Phone, "900123", "invalid_phone"),
        (fields.Phone, "020 7946 0000 ext 12", "phone_extension"),
        (fields.Line, "a\0b", "control_character"),
        (fields.Line, "a" * 201, "string_too_long"),
        (fields.RequiredLine, " \u00a0", "missing"),
        (fields.Instant, "9999-12-31T23:59:59-12:00", "year_out_of_range"),
        (fields.Instant, "2027-01-12T14:00:00", "timezone_aware"),
    ],
)
def test_invalid_input_is_refused_with_its_cause(field_type, value, expected_code):
    with pytest.raises(ValidationError) as raised:
        TypeAdapter(field_type).validate_python(value)

    assert [error["type"] for error in raised.value.errors()] == [expected_code]
