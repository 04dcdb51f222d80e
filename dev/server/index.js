import { AxiosError } from "axios";

import {
  BASE_PATH,
  findOperation,
  getSuccessResponse,
  requireOperationId,
  router,
  validateRequest,
} from "./openapi";
import { createRecordStore } from "./recordStore";
import { completeValue } from "./schemaValues";

function createProblemResponse(operation, problem) {
  const [{ schema }] = Object.values(operation.responses["4XX"].content);
  return { status: problem.status, data: completeValue(schema, problem) };
}

/** Converts an axios request to the shape that openapi-backend reads. */
function convertRequest({ method, url, headers, params = {}, data }) {
  const isSet = ([, value]) => value !== null && value !== undefined;
  return {
    method,
    path: BASE_PATH + url,
    headers: headers.toJSON(),
    query: Object.fromEntries(Object.entries(params).filter(isSet)),
    body: typeof data === "string" ? JSON.parse(data) : (data ?? undefined),
  };
}

/**
 * An API without PostgreSQL or Python. Its routes, validation and response
 * shapes come from server/openapi.json. Paths omit the base path.
 */
export function createInMemoryServer() {
  const { addRecord, applyRequest, ...store } = createRecordStore();
  const overrideByOperationId = new Map();
  const calls = [];

  const setOverride = (operationId, override) =>
    void overrideByOperationId.set(requireOperationId(operationId), override);

  function findProblem(operation, request, path) {
    const errors = validateRequest(request, operation);
    if (errors.length) return { status: 422, code: "validation_failed", errors };
    const override = overrideByOperationId.get(operation.operationId);
    if (override) return override.problem;
    const isMissing = operation.path.endsWith("}") && !store.getRecord(path);
    return isMissing ? { status: 404, code: "not_found" } : undefined;
  }

  async function handleRequest(config) {
    const operation = findOperation(config.method, config.url);
    const { operationId } = operation;
    const request = convertRequest(config);
    const { params } = router.parseRequest(request, operation);
    const call = { ...request, path: config.url, operationId, params };
    calls.push(call);

    const problem = findProblem(operation, convertRequest(config), call.path);
    if (problem) return createProblemResponse(operation, problem);

    const { status, schema } = getSuccessResponse(operation);
    const override = overrideByOperationId.get(operationId);
    const fields = override
      ? await override.getFields(call)
      : applyRequest(call, { status, schema });
    const data = schema ? JSON.stringify(completeValue(schema, fields)) : fields;
    return { status, data };
  }

  async function adapter(config) {
    const response = { ...(await handleRequest(config)), headers: {}, config };
    if (response.status === 0) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError("Request failed", undefined, config, null, response);
  }

  return {
    ...store,
    transport: { baseURL: BASE_PATH, adapter },

    addRecords: (collectionPath, records) =>
      records.map((record) => addRecord(collectionPath, record)),

    /** `fields` is the response's fields, or a function of the call. */
    setResponse: (operationId, fields) =>
      setOverride(operationId, {
        getFields: typeof fields === "function" ? fields : () => fields,
      }),

    /** `problem` is `{status, code, errors?, params?}`; status 0 is no response. */
    setError: (operationId, problem) => setOverride(operationId, { problem }),

    resetResponse: (operationId) => setOverride(operationId, undefined),

    getCalls(operationId) {
      requireOperationId(operationId);
      return calls.filter((call) => call.operationId === operationId);
    },
  };
}
