import addFormats from "ajv-formats";
import { dereferenceSync } from "dereference-json-schema";
import { OpenAPIRouter, OpenAPIValidator } from "openapi-backend";

import openapiDocument from "../../server/openapi.json";

export const BASE_PATH = "/api";

const definition = dereferenceSync(openapiDocument);

export const router = new OpenAPIRouter({ definition });

export const validator = new OpenAPIValidator({
  definition,
  router,
  lazyCompileValidators: true,
  ajvOpts: { strict: false, logger: false, multipleOfPrecision: 6 },
  customizeAjv: (ajv) => addFormats(ajv),
});

/** Returns the operation for `path`, which has no base path, or throws. */
export function findOperation(method, path) {
  const request = { method, path: BASE_PATH + path, headers: {} };
  const operation = router.matchOperation(request);
  if (!operation) throw new Error(`openapi.json has no ${method} ${path}`);
  return operation;
}

export function requireOperationId(operationId) {
  if (router.getOperation(operationId)) return operationId;
  throw new Error(`openapi.json has no operationId ${operationId}`);
}

/** Returns the status and, for a JSON body, the schema of a success. */
export function getSuccessResponse(operation) {
  const [status, { content }] = Object.entries(operation.responses).find(
    ([code]) => code.startsWith("2")
  );
  return { status: Number(status), schema: content?.["application/json"]?.schema };
}

/** Returns the violations of `request` in the format of a problem's `errors`. */
export function validateRequest(request, operation) {
  const { errors } = validator.validateRequest(request, operation);
  return (errors ?? []).map(({ instancePath, keyword, params, message }) => ({
    field: [
      ...instancePath.split("/").slice(2),
      params.missingProperty ?? params.additionalProperty,
    ]
      .filter(Boolean)
      .join("."),
    code: keyword,
    message,
  }));
}
