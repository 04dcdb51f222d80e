/**
 * @param {string | undefined} token The token of an emailed link.
 * @param {object} request The query or mutation that presents `token`.
 * @returns {"invalid" | "accepted" | "unused"}
 */
export function getLinkState(token, request) {
  if (!token || request.error?.code === "invalid_link") return "invalid";
  return request.isSuccess ? "accepted" : "unused";
}
