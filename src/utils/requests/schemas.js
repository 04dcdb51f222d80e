import Joi from "joi";

import { fieldSchemas, makeOptional, withMessage } from "../fieldSchemas";

export const bookingNoteSchema = Joi.object({
  note: makeOptional(fieldSchemas.paragraph),
});

export const bookingReasonSchema = Joi.object({
  note: withMessage(fieldSchemas.paragraph, "requests:validation.reason"),
});
