import * as fc from "fast-check";

import { createOutboxFixture, createWrite } from "#testing";

const INVALID = { data: { isInvalid: true } };

async function queueOffline(...writes) {
  const fixture = createOutboxFixture({ isOffline: true });
  for (const write of writes) await fixture.outbox.submit(write);
  return fixture;
}

/** Replays a queue in which record "a" has a refused write and a later one. */
async function replayWithRefusal(operation = "update") {
  const fixture = await queueOffline(
    createWrite("a", "refused", { ...INVALID, operation }),
    createWrite("a", "later")
  );
  await fixture.setIsOffline(false);
  return { fixture, failedItemId: fixture.getItems()[0].id };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("submit", () => {
  test("resolves with the response when online", async () => {
    const { outbox, getItems } = createOutboxFixture();

    const result = await outbox.submit(createWrite("a", "first"));

    expect(result).toEqual({
      isQueued: false,
      response: { id: "a", version: 2 },
    });
    expect(getItems()).toEqual([]);
  });

  test("rejects an immediate refusal and queues nothing", async () => {
    const { outbox, getItems } = createOutboxFixture();

    await expect(
      outbox.submit(createWrite("a", "first", INVALID))
    ).rejects.toMatchObject({ status: 422 });

    expect(getItems()).toEqual([]);
  });

  test("reports a slow write as queued", async () => {
    const { outbox, server } = createOutboxFixture();
    server.request = () => new Promise(() => {});

    const result = outbox.submit(createWrite("a", "first"));
    await jest.advanceTimersByTimeAsync(5000);

    expect(await result).toEqual({ isQueued: true });
  });

  test("rejects when the write cannot be stored", async () => {
    const { outbox, storage, getItems } = createOutboxFixture();
    storage.setItem.mockRejectedValue(new Error("disk full"));

    await expect(outbox.submit(createWrite("a", "first"))).rejects.toThrow(
      "disk full"
    );

    expect(getItems()).toEqual([]);
  });
});

describe("replay", () => {
  test("sends a full queue in order after a restart", async () => {
    const names = Array.from({ length: 50 }, (_, index) => `write ${index}`);
    const fixture = await queueOffline(
      ...names.map((name, index) => createWrite(`${index % 3}`, name))
    );
    fixture.restart();

    await fixture.setIsOffline(false);

    expect(fixture.getAppliedNames()).toEqual(names);
  });

  test.each([0, 401, 408, 429, 503, "lostResponse"])(
    "applies each write once and in order after fault %s",
    async (fault) => {
      const fixture = await queueOffline(
        createWrite("a", "first"),
        createWrite("b", "second")
      );
      fixture.server.faults.push(fault);

      await fixture.setIsOffline(false);
      await jest.runAllTimersAsync();

      expect(fixture.getAppliedNames()).toEqual(["first", "second"]);
      expect(fixture.getItems()).toEqual([]);
    }
  );

  test("a 4xx in mid-queue holds back only the same record", async () => {
    const fixture = await queueOffline(
      createWrite("a", "first"),
      createWrite("a", "refused", INVALID),
      createWrite("a", "blocked"),
      createWrite("b", "unrelated")
    );

    await fixture.setIsOffline(false);

    expect(fixture.getAppliedNames()).toEqual(["first", "unrelated"]);
    expect(fixture.getItems()).toMatchObject([
      { title: "refused", status: "failed", error: { code: "invalid" } },
      { title: "blocked", status: "pending" },
    ]);
  });

  test("successive edits of one version do not conflict", async () => {
    const names = ["first", "second", "third"];
    const fixture = await queueOffline(
      ...names.map((name) => createWrite("a", name, { data: { version: 1 } }))
    );

    await fixture.setIsOffline(false);

    expect(fixture.getAppliedNames()).toEqual(names);
  });

  test("an edit from another device still conflicts", async () => {
    const fixture = await queueOffline(
      createWrite("a", "first", { data: { version: 1 } })
    );
    fixture.server.appliedWrites.push({ recordId: "a", name: "remote" });

    await fixture.setIsOffline(false);

    expect(fixture.getItems()).toMatchObject([
      { error: { code: "stale_version" } },
    ]);
  });

  test("keeps a sent write until its queries have been refetched", async () => {
    const { outbox, onItemSynced, getItems } = createOutboxFixture();
    onItemSynced.mockRejectedValue(new Error("timeout"));

    const result = await outbox.submit(createWrite("a", "first"));

    expect(result).toEqual({ isQueued: true });
    expect(getItems()).toMatchObject([{ status: "pending" }]);
  });

  test("applies a write once although its refetch fails", async () => {
    const fixture = await queueOffline(createWrite("a", "first"));
    fixture.onItemSynced.mockRejectedValueOnce(new Error("timeout"));

    await fixture.setIsOffline(false);
    await jest.runAllTimersAsync();

    expect(fixture.getAppliedNames()).toEqual(["first"]);
    expect(fixture.getItems()).toEqual([]);
  });
});

describe("a write of another browser tab", () => {
  test("is listed, so that signing out warns about it", async () => {
    const fixture = createOutboxFixture({ isOffline: true });
    await jest.advanceTimersByTimeAsync(0);

    await fixture.submitInOtherTab(createWrite("a", "other tab"));

    expect(fixture.getItems()).toMatchObject([{ title: "other tab" }]);
  });

  test("is sent after that tab has closed", async () => {
    const fixture = createOutboxFixture();
    await jest.advanceTimersByTimeAsync(0);

    await fixture.submitInOtherTab(createWrite("a", "other tab"));
    await jest.runAllTimersAsync();

    expect(fixture.getAppliedNames()).toEqual(["other tab"]);
  });

  test("keeps its position in the queue", async () => {
    const fixture = await queueOffline(createWrite("a", "first"));
    await fixture.submitInOtherTab(createWrite("b", "other tab"));
    await fixture.outbox.submit(createWrite("a", "second"));

    await fixture.setIsOffline(false);

    expect(fixture.getAppliedNames()).toEqual(["first", "other tab", "second"]);
  });
});

describe("a failed item", () => {
  test("is replaced in its position by an edit", async () => {
    const { fixture, failedItemId } = await replayWithRefusal();

    await fixture.outbox.submit(
      createWrite("a", "corrected", { replacesItemId: failedItemId })
    );
    await jest.runAllTimersAsync();

    expect(fixture.getAppliedNames()).toEqual(["corrected", "later"]);
  });

  test("stays failed when its edit is refused too", async () => {
    const { fixture, failedItemId } = await replayWithRefusal();
    const write = createWrite("a", "edited", {
      ...INVALID,
      replacesItemId: failedItemId,
    });

    await expect(fixture.outbox.submit(write)).rejects.toMatchObject({
      status: 422,
    });

    expect(fixture.getItems()[0]).toMatchObject({
      title: "edited",
      status: "failed",
    });
  });

  test.each([
    ["update", ["later"]],
    ["create", []],
  ])(
    "discarding a failed %s then applies %j",
    async (operation, expectedNames) => {
      const { fixture, failedItemId } = await replayWithRefusal(operation);

      await fixture.outbox.discardItem(failedItemId);
      await jest.runAllTimersAsync();

      expect(fixture.getAppliedNames()).toEqual(expectedNames);
      expect(fixture.getItems()).toEqual([]);
    }
  );
});

describe("an upload", () => {
  const file = { name: "receipt.jpg" };

  test("sends the stored file and then deletes it", async () => {
    const fixture = await queueOffline(createWrite("a", "upload", { file }));

    await fixture.setIsOffline(false);

    expect(fixture.getAppliedNames()).toEqual([file.name]);
    expect(fixture.storedFiles.deleteFile).toHaveBeenCalledWith(file);
  });

  test("fails when its stored file is missing", async () => {
    const fixture = await queueOffline(createWrite("a", "upload", { file }));
    fixture.storedFiles.createFormData.mockRejectedValue(new Error("missing"));

    await fixture.setIsOffline(false);

    expect(fixture.getItems()).toMatchObject([
      { error: { code: "stored_file_missing" } },
    ]);
  });
});

test("applies each valid write exactly once under random edits and faults", async () => {
  const steps = fc.array(
    fc.record({
      recordId: fc.constantFrom("a", "b", "c"),
      isInvalid: fc.constantFrom(false, false, false, true),
      isOffline: fc.boolean(),
      isRestarted: fc.boolean(),
      faults: fc.array(
        fc.constantFrom(null, 0, 401, 429, 503, "lostResponse"),
        { maxLength: 3 }
      ),
    }),
    { maxLength: 20, size: "max" }
  );
  const groupByRecord = (writes) =>
    Object.groupBy(writes, ({ recordId }) => recordId);

  async function checkSteps(stepList) {
    const fixture = createOutboxFixture();
    const expectedWrites = [];
    for (const [index, step] of stepList.entries()) {
      const { recordId, isInvalid } = step;
      const name = `write ${index}`;
      fixture.server.faults.push(...step.faults);
      await fixture.setIsOffline(step.isOffline);
      if (step.isRestarted) fixture.restart();
      await Promise.allSettled([
        fixture.outbox.submit(
          createWrite(recordId, name, { data: { isInvalid } })
        ),
      ]);
      if (!isInvalid) expectedWrites.push({ recordId, name });
    }

    await fixture.setIsOffline(false);
    await jest.runAllTimersAsync();
    while (fixture.getItems()[0]?.status === "failed") {
      await fixture.outbox.discardItem(fixture.getItems()[0].id);
      await jest.runAllTimersAsync();
    }

    expect(groupByRecord(fixture.server.appliedWrites)).toEqual(
      groupByRecord(expectedWrites)
    );
    expect(fixture.getItems()).toEqual([]);
  }

  await fc.assert(fc.asyncProperty(steps, checkSteps), {
    seed: 1983,
    numRuns: 60,
  });
});
