import devAccounts from "../../dev/accounts.json";
import { API_URL } from "./settings";

export const PASSWORD = devAccounts.password;

async function sendRequest(method, path, body, headers) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { "Content-Type": "application/json", ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

/** Returns the user's /me body with `api`, a client that is signed in as them. */
async function signInUser(email) {
  const { accessToken } = await sendRequest("POST", "/api/auth/login", {
    email,
    password: PASSWORD,
  });
  const createMethod = (method) => (path, body) =>
    sendRequest(method, `/api${path}`, body, {
      Authorization: `Bearer ${accessToken}`,
    });
  const api = {
    get: createMethod("GET"),
    post: createMethod("POST"),
    put: createMethod("PUT"),
    patch: createMethod("PATCH"),
    delete: createMethod("DELETE"),
  };
  return { ...(await api.get("/me")), api };
}

/** Returns a seeded user by their label in dev/accounts.json. Tests share them. */
export function getSeededUser(label) {
  return signInUser(
    devAccounts.accounts.find((account) => account.label === label).email
  );
}

/** @param {{name?: string, type?: string, formsEnabled?: boolean}} [fields] */
export function createOrganisation(fields = {}) {
  return sendRequest("POST", "/e2e/organisations", fields);
}

/** @param {{role: string, name: string, status?: string, profile?: object}} fields */
export async function createUser(organisation, fields) {
  const { email } = await sendRequest("POST", "/e2e/users", {
    orgId: organisation.id,
    ...fields,
  });
  return signInUser(email);
}

/** Creates an organisation with a verified admin, AMHP and doctors. */
export async function createTeam({
  doctorNames = ["Asha Verma", "Ben Carter"],
  ...organisationFields
} = {}) {
  const organisation = await createOrganisation(organisationFields);
  const [admin, amhp, ...doctors] = await Promise.all([
    createUser(organisation, { role: "admin", name: "Dana Price" }),
    createUser(organisation, { role: "amhp", name: "Eli Turner" }),
    ...doctorNames.map((name) =>
      createUser(organisation, { role: "doctor", name })
    ),
  ]);
  return { organisation, admin, amhp, doctors };
}

export function createNotifications(user, count) {
  return sendRequest(
    "POST",
    `/e2e/users/${user.id}/notifications?count=${count}`
  );
}

export function listEmails(recipient) {
  return sendRequest(
    "GET",
    `/e2e/emails?${new URLSearchParams({ recipient })}`
  );
}

export function setServerClockOffset(minutes) {
  return sendRequest("PUT", "/e2e/clock", { minutes });
}
