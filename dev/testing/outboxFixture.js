import { createStore } from "zustand";

import { ApiError, createOutbox } from "../../src/services";

/** Returns an OutboxWrite that the fixture's server records as `name`. */
export function createWrite(recordId, name, { data, file, ...fields } = {}) {
  return {
    entity: "record",
    operation: "update",
    records: [{ id: recordId }],
    request: {
      method: "patch",
      url: `/records/${recordId}`,
      data: { recordId, name, ...data },
      file,
    },
    title: name,
    queryKeys: [],
    ...fields,
  };
}

/**
 * A server that honours Idempotency-Key and `version`, and refuses a write with
 * `isInvalid`. Each request consumes one of `faults`: a status, or "lostResponse".
 */
function createIdempotentServer() {
  const responseByKey = new Map();
  const appliedWrites = [];
  const faults = [];

  function applyWrite({ recordId, name, version, isInvalid }) {
    if (isInvalid) throw new ApiError({ status: 422, code: "invalid" });
    const currentVersion =
      1 + appliedWrites.filter((write) => write.recordId === recordId).length;
    if (version && version !== currentVersion) {
      throw new ApiError({ status: 409, code: "stale_version" });
    }
    appliedWrites.push({ recordId, name });
    return { id: recordId, version: currentVersion + 1 };
  }

  async function request({ data, headers }) {
    const fault = faults.shift();
    if (Number.isInteger(fault))
      throw new ApiError({ status: fault, code: "unknown" });
    const key = headers["Idempotency-Key"];
    if (!responseByKey.has(key)) responseByKey.set(key, applyWrite(data));
    if (fault === "lostResponse") throw new ApiError({ code: "timeout" });
    return responseByKey.get(key);
  }

  return { appliedWrites, faults, request };
}

/** Starts an outbox whose storage, connection and server a test controls. */
export function createOutboxFixture({ isOffline = false } = {}) {
  const server = createIdempotentServer();
  const connectivity = createStore(() => ({ isOffline }));
  const storedValues = new Map();
  const storage = {
    getItem: async (name) => storedValues.get(name) ?? null,
    setItem: jest.fn(async (name, text) => void storedValues.set(name, text)),
    onExternalChange: jest.fn(() => () => {}),
  };
  const storedFiles = {
    createFormData: jest.fn(async (file) => file),
    deleteFile: jest.fn(),
  };
  const onItemSynced = jest.fn();
  const createInstance = () =>
    createOutbox({
      client: server,
      storage,
      connectivity,
      storedFiles,
      onItemSynced,
    });

  const fixture = {
    server,
    storage,
    storedFiles,
    onItemSynced,
    getItems: () => fixture.outbox.store.getState().items,
    getAppliedNames: () => server.appliedWrites.map(({ name }) => name),
    setIsOffline(value) {
      connectivity.setState({ isOffline: value });
      return jest.advanceTimersByTimeAsync(0);
    },
    /** The other tab stores `write` and closes before it sends anything. */
    async submitInOtherTab(write) {
      await createInstance().submit(write);
      storage.onExternalChange.mock.lastCall?.[1]();
      await jest.advanceTimersByTimeAsync(0);
    },
    restart() {
      fixture.stop?.();
      fixture.outbox = createInstance();
      fixture.stop = fixture.outbox.start();
    },
  };
  fixture.restart();
  return fixture;
}
