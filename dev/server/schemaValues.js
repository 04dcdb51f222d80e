import uuid from "react-native-uuid";

const CREATE_STRING_BY_FORMAT = {
  date: () => new Date().toISOString().slice(0, 10),
  "date-time": () => new Date().toISOString(),
  email: () => "user@example.org",
  uuid: () => uuid.v4(),
};

/** Returns the branch of a union that `value` belongs to. */
function selectBranch(branches, value) {
  const hasMatchingConstants = ({ properties = {} }) =>
    Object.entries(properties).every(
      ([name, property]) => !property.const || property.const === value?.[name]
    );
  const valueType = Array.isArray(value) ? "array" : typeof value;
  const type = value === undefined ? "null" : valueType;
  const candidates = branches.filter((branch) => branch.type === type);
  return candidates.find(hasMatchingConstants) ?? candidates[0] ?? branches[0];
}

function completeObject({ properties, required = [] }, value = {}) {
  if (!properties) return value;
  return Object.fromEntries(
    Object.entries(properties)
      .filter(([name]) => required.includes(name) || name in value)
      .map(([name, schema]) => [name, completeValue(schema, value[name])])
  );
}

function createScalar(schema) {
  if (schema.type === "boolean") return false;
  if (["integer", "number"].includes(schema.type)) return schema.minimum ?? 0;
  if (schema.type !== "string") return null;
  return CREATE_STRING_BY_FORMAT[schema.format]?.() ?? schema.title ?? "";
}

/**
 * Returns `value` with the required fields of `schema` that it lacks, and
 * without the fields that `schema` lacks.
 */
export function completeValue(schema, value) {
  if (value === null) return null;
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches) return completeValue(selectBranch(branches, value), value);
  if (schema.type === "object") return completeObject(schema, value);
  if (schema.type === "array") {
    return (value ?? []).map((item) => completeValue(schema.items ?? {}, item));
  }
  return (
    value ?? schema.default ?? schema.const ?? schema.enum?.[0] ?? createScalar(schema)
  );
}
