import Joi from "joi";

import {
  createParsedSchema,
  fieldSchemas,
  makeOptional,
  withMessage,
} from "../fieldSchemas";
import { removeSpacing } from "../text";

function createDigitsSchema(digitCount, messageKey) {
  const pattern = new RegExp(`^\\d{${digitCount}}$`);
  return createParsedSchema(
    (text) => pattern.exec(removeSpacing(text))?.[0],
    messageKey
  );
}

const { email, phone } = fieldSchemas;
const requiredText = Joi.string().max(256).required();
const name = withMessage(fieldSchemas.line, "accounts:validation.name");
const password = withMessage(requiredText, "accounts:validation.password");
const newPassword = withMessage(
  requiredText.min(12),
  "accounts:errors.password_too_short"
);
const gmcNumber = createDigitsSchema(7, "accounts:errors.invalid_gmc_number");
const s12ExpiryDate = withMessage(
  fieldSchemas.date,
  "accounts:validation.s12ExpiryDate"
);

const requireForDoctor = (schema) =>
  Joi.when("role", { is: "doctor", then: schema, otherwise: Joi.strip() });

export const signInSchema = Joi.object({ email, password });
export const emailChangeSchema = Joi.object({ email, password });
export const resetLinkSchema = Joi.object({ email });
export const passwordCheckSchema = Joi.object({ password });
export const passwordResetSchema = Joi.object({ newPassword });
export const passwordChangeSchema = Joi.object({ password, newPassword });
export const invitationAcceptanceSchema = Joi.object({
  name,
  password: newPassword,
});

export const authenticatorCodeSchema = Joi.object({
  code: createDigitsSchema(6, "accounts:validation.authenticatorCode"),
});

export const recoveryCodeSchema = Joi.object({
  code: withMessage(fieldSchemas.line, "accounts:validation.recoveryCode"),
});

export const applicationSchema = Joi.object({
  role: Joi.valid("doctor", "amhp"),
  orgId: withMessage(requiredText, "accounts:validation.orgId"),
  gmcNumber: requireForDoctor(gmcNumber),
  s12ExpiryDate: requireForDoctor(s12ExpiryDate),
  name,
  phone,
});

export const registrationSchema = applicationSchema.keys({
  email,
  password: newPassword,
});

const optionalPhone = makeOptional(phone);
const createPhonesSchema = (firstPhone) =>
  Joi.array().sparse().ordered(firstPhone, optionalPhone, optionalPhone);

const practitionerSchema = Joi.object({
  name,
  phones: createPhonesSchema(phone),
  workAddress: makeOptional(fieldSchemas.paragraph),
});

export const PROFILE_SCHEMA_BY_ROLE = {
  admin: Joi.object({ name, phones: createPhonesSchema(optionalPhone) }),
  amhp: practitionerSchema.keys({
    actingAuthority: makeOptional(fieldSchemas.line),
    approvingAuthority: makeOptional(fieldSchemas.line),
  }),
  doctor: practitionerSchema.keys({
    gmcNumber,
    s12ExpiryDate,
    gender: makeOptional(Joi.string()),
    basePostcode: makeOptional(fieldSchemas.postcode),
  }),
};
