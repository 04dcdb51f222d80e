import { fieldSchemas, makeOptional } from "./fieldSchemas";

test.each([
  ["postcode", "se58az", "SE5 8AZ"],
  ["postcode", "SE5\u00a0 8AZ\u200b", "SE5 8AZ"],
  ["email", " Jo@Example.ORG ", "jo@example.org"],
  ["phone", "+44 7700 900123", "+447700900123"],
  ["phone", "(020) 7946-0000", "(020)7946-0000"],
  ["pence", "£1,200.5", 120050],
  ["pence", " 19.99 ", 1999],
  ["pence", ".5", 50],
  ["pence", "0", 0],
])("the %s schema reads %j as %j", (name, text, expected) => {
  expect(fieldSchemas[name].validate(text)).toEqual({ value: expected });
});

test.each([
  ["postcode", "SE5", "invalid_postcode"],
  ["email", "jo@", "invalid_email"],
  ["phone", "900123", "invalid_phone"],
  ["pence", "4,50", "invalid_money"],
  ["pence", "1.234", "invalid_money"],
  ["pence", "-5", "invalid_money"],
  ["pence", "£", "invalid_money"],
  ["line", "  ", "missing"],
])("the %s schema refuses %j as %s", (name, text, expectedCode) => {
  const { error } = fieldSchemas[name].validate(text);

  expect(error.message).toBe(`common:errors.${expectedCode}`);
});

test.each(["", "  ", null, undefined])(
  "an optional schema reads %j as null",
  (text) => {
    expect(makeOptional(fieldSchemas.postcode).validate(text)).toEqual({
      value: null,
    });
  }
);
