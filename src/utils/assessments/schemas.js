import Joi from "joi";

import {
  createParsedSchema,
  fieldSchemas,
  makeOptional,
  withMessage,
} from "../fieldSchemas";
import { removeSpacing } from "../text";

export const NEW_ASSESSMENT = "new";
export const NO_HOLDING_POWER = "none";

function parseInitials(text) {
  const initials = removeSpacing(text)
    .replace(/[.,'’-]/g, "")
    .normalize()
    .toUpperCase();
  return /^\p{L}{1,4}$/u.test(initials) ? initials : null;
}

const serviceUserSchema = Joi.object({
  serviceUserInitials: createParsedSchema(
    parseInitials,
    "assessments:errors.invalid_initials"
  ),
  localRef: withMessage(
    fieldSchemas.line.max(40),
    "assessments:validation.localRef"
  ),
});

const dateAndTimeSchema = Joi.object({
  date: fieldSchemas.date,
  time: fieldSchemas.time,
});

const minimalAssessmentSchema = serviceUserSchema.keys({
  postcode: fieldSchemas.postcode,
  orgId: withMessage(Joi.string(), "assessments:errors.amhp_service_required"),
});

export const assessmentChoiceSchema = Joi.object().when(".assessmentId", {
  is: NEW_ASSESSMENT,
  then: minimalAssessmentSchema,
});

export const newAssessmentSchema =
  minimalAssessmentSchema.concat(dateAndTimeSchema);

export const assessmentDetailsSchema = serviceUserSchema.keys({
  meetingDetails: makeOptional(fieldSchemas.paragraph),
});

export const rescheduleSchema = dateAndTimeSchema.keys({
  postcode: fieldSchemas.postcode,
});

export const holdingPowerSchema = Joi.object({
  holdingPower: withMessage(
    Joi.string().required(),
    "assessments:validation.holdingPower"
  ),
}).when(".holdingPower", { not: NO_HOLDING_POWER, then: dateAndTimeSchema });

export const holdingExtensionSchema = Joi.object({
  hours: withMessage(
    Joi.number().integer().min(1).max(12).required(),
    "assessments:validation.extensionHours"
  ),
  isGroundConfirmed: withMessage(
    Joi.valid(true),
    "assessments:validation.extensionGround"
  ),
});

export const completionSchema = dateAndTimeSchema.keys({
  outcome: withMessage(
    Joi.string().required(),
    "assessments:validation.outcome"
  ),
  suggestedPayerId: makeOptional(Joi.string()),
});

export const assessmentCancellationSchema = Joi.object({
  reason: makeOptional(fieldSchemas.paragraph),
});

export const phoneBookingSchema = Joi.object({
  doctorId: withMessage(
    Joi.string().required(),
    "assessments:validation.doctor"
  ),
});
