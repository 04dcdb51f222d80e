/** Prepares the database, then starts the server and Expo from their dev entries. */
import { spawn, spawnSync } from "node:child_process";

const POETRY_RUN = ["-C", "server", "run"];

const packageCheck = spawnSync("poetry", [
  ...POETRY_RUN,
  "tercet",
  "--version",
]);
if (packageCheck.status !== 0) {
  console.error(
    packageCheck.error
      ? "Poetry is not on PATH. Install Poetry 2, then run: poetry -C server install"
      : "The server's packages are missing. Run: poetry -C server install"
  );
  process.exit(1);
}

const preparation = spawnSync(
  "poetry",
  [...POETRY_RUN, "python", "-m", "dev.prepare_database"],
  { stdio: "inherit" }
);
if (preparation.status !== 0) process.exit(1);

console.log(`
Open Tercet at http://localhost:8081
The test logins are on the sign-in screen and in dev/accounts.json.
`);

// The API listens on every interface, as Expo does, so that a phone can reach it.
const serverCommand =
  "uvicorn dev.app:create_dev_app --factory --reload --host 0.0.0.0 --port 8000 --log-level warning";
const children = [
  spawn("poetry", [...POETRY_RUN, ...serverCommand.split(" ")], {
    stdio: ["ignore", "inherit", "inherit"],
  }),
  spawn("expo", ["start", "dev", "--dev-client", "--port", "8081"], {
    stdio: "inherit",
  }),
];

function stopChildren() {
  children.forEach((child) => child.kill());
}

for (const child of children) {
  child.on("exit", (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}
process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);
