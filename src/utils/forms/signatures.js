import Joi from "joi";

import { fieldSchemas, withMessage } from "../fieldSchemas";

// The server's limit, in unit coordinates.
const MIN_STROKE_LENGTH = 0.1;

function calculateStrokeLength(strokes) {
  return strokes
    .flatMap((stroke) =>
      stroke
        .slice(1)
        .map(([x, y], index) =>
          Math.hypot(x - stroke[index][0], y - stroke[index][1])
        )
    )
    .reduce((total, length) => total + length, 0);
}

/** Returns SVG path data for `strokes`, whose coordinates run from 0 to 1. */
export function buildSignaturePath(strokes, { width, height }) {
  return strokes
    .map((stroke) => {
      const points = stroke.map(([x, y]) => `${x * width} ${y * height}`);
      // Repeating the first point makes a one-point stroke draw as a dot.
      return `M${points[0]} L${points.join(" ")}`;
    })
    .join(" ");
}

const strokesSchema = Joi.array().custom((strokes, helpers) =>
  calculateStrokeLength(strokes) < MIN_STROKE_LENGTH
    ? helpers.error("any.invalid")
    : strokes
);

export const signatureSchema = Joi.object({
  isTyped: Joi.boolean(),
  strokes: Joi.when("isTyped", {
    is: true,
    then: Joi.any().strip(),
    otherwise: withMessage(strokesSchema, "forms:validation.strokes"),
  }),
  typedName: Joi.when("isTyped", {
    is: true,
    then: withMessage(fieldSchemas.line, "forms:validation.typedName"),
    otherwise: Joi.any().strip(),
  }),
  isDeclarationAccepted: withMessage(
    Joi.valid(true),
    "forms:errors.signer_declaration_required"
  ),
  password: withMessage(Joi.string().required(), "forms:validation.password"),
});
