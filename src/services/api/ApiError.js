import { AxiosError, isAxiosError, isCancel } from "axios";

const PROBLEM_MEDIA_TYPE = "application/problem+json";
const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];
const TRANSIENT_STATUSES = [0, 408, 429];

/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor({ status = 0, code, fieldErrors = [], params = {} }) {
    super(`request failed with status ${status} and code ${code}`);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.params = params;
  }

  /** Whether the same request may succeed later. */
  get isTransient() {
    return TRANSIENT_STATUSES.includes(this.status) || this.status >= 500;
  }
}

/** The problem of a failed download arrives as bytes, like the file would. */
function decodeProblem({ data, headers }) {
  const isEncoded =
    data instanceof ArrayBuffer &&
    headers["content-type"] === PROBLEM_MEDIA_TYPE;
  return isEncoded ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Converts an axios error, dropping the request and response that it holds. */
export function convertToApiError(error) {
  if (!isAxiosError(error) || isCancel(error)) return error;
  if (!error.response) {
    const code = TIMEOUT_CODES.includes(error.code) ? "timeout" : "offline";
    return new ApiError({ code });
  }
  const problem = decodeProblem(error.response);
  return new ApiError({
    status: error.response.status,
    code: problem?.code ?? "unknown",
    fieldErrors: problem?.errors?.map(({ field, code }) => ({ field, code })),
    params: problem?.params,
  });
}
