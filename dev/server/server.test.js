import { createApiClient } from "../../src/services/api/client";
import { createId } from "../testing";
import { createInMemoryServer } from ".";
import { getSuccessResponse, router, validator } from "./openapi";
import { completeValue } from "./schemaValues";

const SLOT = { start: "2027-01-12T09:00:00Z", end: "2027-01-12T17:00:00Z", postcode: "SE5 8AZ" };

function createClient() {
  const server = createInMemoryServer();
  return { server, client: createApiClient(server.transport) };
}

test("the default response of every operation matches openapi.json", () => {
  const violations = router.getOperations().flatMap((operation) => {
    const { status, schema } = getSuccessResponse(operation);
    if (!schema) return [];
    const { errors } = validator.validateResponse(completeValue(schema), operation, status);
    return errors ? { operationId: operation.operationId, errors } : [];
  });

  expect(violations).toEqual([]);
});

test("returns an edited record in the shape of openapi.json", async () => {
  const { client } = createClient();
  const id = createId();
  await client.post("/slots", { id, ...SLOT });

  const response = await client.patch(`/slots/${id}`, { note: "On call" });

  expect(validator.validateResponse(response, "updateSlot", 200).errors).toBeNull();
  expect(JSON.stringify(response)).toContain("On call");
});

test("deletes a record", async () => {
  const { server, client } = createClient();
  const [slot] = server.addRecords("/slots", [SLOT]);

  await client.delete(`/slots/${slot.id}`);

  expect(server.listRecords("/slots")).toEqual([]);
});

test("refuses a body outside the schema and names the field", async () => {
  const { client } = createClient();

  await expect(client.post("/slots", { ...SLOT, start: "noon" })).rejects.toMatchObject({
    status: 422,
    fieldErrors: [{ field: "start" }],
  });
});

test("returns 404 for an unknown record", async () => {
  const { client } = createClient();

  await expect(client.get(`/notifications/${createId()}`)).rejects.toMatchObject({ status: 404 });
});
