import { applyOutboxItems } from "./items";

const RECORD = { id: "a", note: "stored" };

const createItem = (operation, record, status = "pending") => ({
  operation,
  status,
  records: [record],
});

test.each([
  [
    "adds a created record",
    [createItem("create", { id: "b" })],
    [RECORD, { id: "b", syncStatus: "pending" }],
  ],
  [
    "lists a created record once when the server already has it",
    [createItem("create", { id: "a" })],
    [{ ...RECORD, syncStatus: "pending" }],
  ],
  [
    "ignores an update of a record outside the list",
    [createItem("update", { id: "b" })],
    [RECORD],
  ],
  ["removes a deleted record", [createItem("delete", { id: "a" })], []],
  [
    "keeps a record whose deletion failed",
    [createItem("delete", { id: "a" }, "failed")],
    [{ ...RECORD, syncStatus: "failed" }],
  ],
  [
    "keeps the failed status below a later update",
    [
      createItem("update", { id: "a", note: "first" }, "failed"),
      createItem("update", { id: "a", note: "second" }),
    ],
    [{ id: "a", note: "second", syncStatus: "failed" }],
  ],
])("applyOutboxItems %s", (_, items, expected) => {
  expect(applyOutboxItems([RECORD], items)).toEqual(expected);
});
