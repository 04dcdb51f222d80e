/** Joi schemas that several forms share. Each message is an i18next key. */
import Joi from "joi";

import { parsePence } from "./money";
import { parsePostcode, removeSpacing } from "./text";

/** Reports every failure of `schema` with `messageKey`. */
export function withMessage(schema, messageKey) {
  return schema.messages({
    "*": messageKey,
    "string.max": "common:errors.string_too_long",
  });
}

/** Creates a required text field whose value is `parse(text)`, unless null. */
export function createParsedSchema(parse, messageKey) {
  const schema = Joi.string()
    .trim()
    .required()
    .custom((text, helpers) => parse(text) ?? helpers.error("any.invalid"));
  return withMessage(schema, messageKey);
}

function createPatternSchema(pattern, messageKey) {
  return createParsedSchema(
    (text) => pattern.exec(removeSpacing(text))?.[0],
    messageKey
  );
}

function createTextSchema(maxLength) {
  const schema = Joi.string().trim().max(maxLength).required();
  return withMessage(schema, "common:errors.missing");
}

/** Accepts a blank value for `schema`, as null. */
export function makeOptional(schema) {
  return schema.optional().empty(Joi.valid("", null)).default(null);
}

export const fieldSchemas = {
  line: createTextSchema(200),
  paragraph: createTextSchema(2000),
  email: withMessage(
    Joi.string().trim().lowercase().email({ tlds: false }).required(),
    "common:errors.invalid_email"
  ),
  phone: createPatternSchema(
    /^[(+]*(\d[().\u2010-\u2013-]*){10,15}$/,
    "common:errors.invalid_phone"
  ),
  date: createPatternSchema(/^20\d\d-\d\d-\d\d$/, "common:errors.missing_date"),
  time: createPatternSchema(/^\d\d:\d\d$/, "common:errors.missing_time"),
  postcode: createParsedSchema(parsePostcode, "common:errors.invalid_postcode"),
  pence: createParsedSchema(parsePence, "common:errors.invalid_money"),
};
