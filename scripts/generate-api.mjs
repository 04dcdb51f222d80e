/**
 * Writes server/openapi.json and the app's API types.
 * With --check, writes nothing and fails if either file is stale.
 */
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";

import generateTypes, { astToString } from "openapi-typescript";

const openApiJson = execFileSync(
  "poetry",
  ["-C", "server", "run", "python", "-m", "dev.print_openapi"],
  { encoding: "utf8", maxBuffer: Infinity }
);
const types = await generateTypes(JSON.parse(openApiJson), {
  defaultNonNullable: false,
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
});
const contentByPath = {
  "server/openapi.json": openApiJson,
  "src/services/api/schema.d.ts": astToString(types),
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes("--check")) {
    writeFileSync(path, content);
  } else if (readFileSync(path, "utf8") !== content) {
    console.error(`${path} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
