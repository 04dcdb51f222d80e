import uuid from "react-native-uuid";

const getParentPath = (path) => path.slice(0, path.lastIndexOf("/"));

const isListSchema = (schema) =>
  schema?.type === "array" || Boolean(schema?.properties?.items);

const createList = (schema, items) =>
  schema.type === "array" ? items : { items };

/** Stores records by path. It knows REST conventions, but no business rule. */
export function createRecordStore() {
  const recordByPath = new Map();

  function setRecord(path, record) {
    recordByPath.set(path, record);
    return record;
  }

  function addRecord(collectionPath, fields) {
    const id = fields?.id ?? uuid.v4();
    return setRecord(`${collectionPath}/${id}`, { ...fields, id });
  }

  function listRecords(collectionPath) {
    return [...recordByPath]
      .filter(([path]) => getParentPath(path) === collectionPath)
      .filter(([path, record]) => path.endsWith(`/${record.id}`))
      .map(([, record]) => record);
  }

  /** Applies a request, and returns the fields of its response. */
  function applyRequest({ method, path, body }, { status, schema }) {
    const record = recordByPath.get(path);
    const isList = isListSchema(schema);
    const wrapRecord = (value) => (isList ? createList(schema, [value]) : value);
    switch (method) {
      case "get":
        return record ?? (isList ? createList(schema, listRecords(path)) : undefined);
      case "delete":
        recordByPath.delete(path);
        return undefined;
      case "post":
        // An action, such as POST /claims/1/submit, changes nothing.
        if (status !== 201) {
          return isList ? undefined : recordByPath.get(getParentPath(path));
        }
        return wrapRecord(addRecord(path, body));
      default:
        return wrapRecord(setRecord(path, { ...record, ...body }));
    }
  }

  return {
    addRecord,
    applyRequest,
    getRecord: (path) => recordByPath.get(path),
    listRecords,
    setRecord,
  };
}
