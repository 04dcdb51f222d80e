import Joi from "joi";

import {
  createParsedSchema,
  fieldSchemas,
  makeOptional,
  withMessage,
} from "../fieldSchemas";
import { toDateString } from "../time";
import { parseMiles } from "./pricing";

const MAX_AMOUNT_PENCE = 1_000_000;
const MAX_FEE_TYPE_LENGTH = 60;
export const MAX_FEE_TYPE_COUNT = 20;

/** Adds a rule with a message of its own. `isInvalid` also gets the ancestors. */
function withRule(schema, isInvalid, messageKey) {
  return schema
    .custom((value, helpers) =>
      isInvalid(value, helpers.state.ancestors)
        ? helpers.error("any.rule")
        : value
    )
    .messages({ "any.rule": messageKey });
}

function parseMileageRate(text) {
  const match = /^(\d{1,3})\s*p?$/i.exec(text);
  return match && Number(match[1]);
}

function foldFeeType(name) {
  return name.trim().replace(/\s+/g, " ").toLowerCase();
}

function isRepeatedFeeType(name, [, fees]) {
  const isSame = (fee) => foldFeeType(fee.name) === foldFeeType(name);
  return fees.filter(isSame).length > 1;
}

const amountSchema = withRule(
  fieldSchemas.pence,
  (pence) => pence > MAX_AMOUNT_PENCE,
  "claims:validation.amountTooLarge"
);

function createRangeEndSchema(startName) {
  return withRule(
    makeOptional(fieldSchemas.date),
    (end, [values]) => end < values[startName],
    "claims:validation.dateRange"
  );
}

export const claimSchema = Joi.object({
  payingOrgId: withMessage(Joi.string().required(), "claims:validation.payer"),
  feeType: Joi.when("payingOrgId", {
    is: Joi.string(),
    then: withMessage(Joi.string().required(), "claims:validation.feeType"),
  }),
  miles: makeOptional(
    createParsedSchema(parseMiles, "claims:errors.miles_precision")
  ).default(0),
  expensesPence: makeOptional(amountSchema).default(0),
  expensesDescription: makeOptional(fieldSchemas.line).default(""),
});

export const claimDeclarationSchema = Joi.object({
  isDeclarationAccepted: withMessage(
    Joi.valid(true),
    "claims:errors.claim_declaration_required"
  ),
});

export const claimRejectionSchema = Joi.object({
  reason: withMessage(fieldSchemas.paragraph, "claims:validation.reason"),
});

export const claimPaymentSchema = Joi.object({
  paidOn: withRule(
    fieldSchemas.date,
    (date) => date > toDateString(),
    "claims:errors.invalid_payment_date"
  ),
  paymentReference: withMessage(
    fieldSchemas.line,
    "claims:validation.paymentReference"
  ),
});

export const inboxFiltersSchema = Joi.object({
  assessedFrom: makeOptional(fieldSchemas.date),
  assessedTo: createRangeEndSchema("assessedFrom"),
  paidFrom: makeOptional(fieldSchemas.date),
  paidTo: createRangeEndSchema("paidFrom"),
});

export const ratesSchema = Joi.object({
  fees: Joi.array().items(
    Joi.object({
      name: withRule(
        withMessage(
          fieldSchemas.line.max(MAX_FEE_TYPE_LENGTH),
          "claims:validation.feeName"
        ),
        isRepeatedFeeType,
        "claims:errors.duplicate_fee_type"
      ),
      pence: amountSchema,
    })
  ),
  mileageRatePence: createParsedSchema(
    parseMileageRate,
    "claims:validation.mileageRate"
  ),
  effectiveFrom: fieldSchemas.date,
});
