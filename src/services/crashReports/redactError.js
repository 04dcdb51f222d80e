// "    at name (file:1:2)" in V8 and Hermes; "name@file:1:2" in other engines.
const STACK_FRAME_PATTERN = /^(\s+at |\S*@).*:\d+:\d+\)?$/;
const ERROR_NAME_PATTERN = /^\w{1,100}$/;

/**
 * Returns a copy with only the name and the stack frames of `error`. Its
 * message and other properties may quote service user data.
 */
export function redactError(error) {
  const {
    name = "",
    message = "",
    stack = "",
  } = error instanceof Error ? error : {};
  const safeName = ERROR_NAME_PATTERN.test(name) ? name : "Error";
  const frames = stack
    .replace(message, "")
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(safeName), {
    name: safeName,
    stack: [safeName, ...frames].join("\n"),
  });
}
