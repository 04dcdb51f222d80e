/** Exports the production bundles, and checks their sources and sizes. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";

import { AnyMap } from "@jridgewell/trace-mapping";

const OUTPUT_DIRECTORY = "build/bundles";
const MAX_BYTES = { web: 850_000, ios: 8_000_000, android: 8_000_000 };

function listBundleFiles(platform, pattern) {
  return globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/${pattern}`);
}

function listSources(platform) {
  return listBundleFiles(platform, "*.map").flatMap(
    (path) => new AnyMap(readFileSync(path, "utf8")).sources
  );
}

/** Returns the size of the Hermes bundle, or of the website's gzipped first load. */
function measureBytes(platform) {
  if (platform !== "web")
    return readFileSync(listBundleFiles(platform, "*.hbc")[0]).length;
  const html = readFileSync(`${OUTPUT_DIRECTORY}/index.html`, "utf8");
  return [...html.matchAll(/<script src="([^"]+)"/g)]
    .map(([, path]) => gzipSync(readFileSync(OUTPUT_DIRECTORY + path)).length)
    .reduce((total, byteCount) => total + byteCount);
}

execFileSync(
  "expo",
  ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
  {
    stdio: ["ignore", "ignore", "inherit"],
    env: { EXPO_PUBLIC_API_URL: "https://tercet.example.org", ...process.env },
  }
);

for (const [platform, maxBytes] of Object.entries(MAX_BYTES)) {
  const sources = listSources(platform);
  assert(
    sources.includes("/App.jsx"),
    `the ${platform} source map must list /App.jsx`
  );
  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  assert.deepEqual(
    devSources,
    [],
    `the ${platform} bundle must hold nothing from dev/`
  );

  const byteCount = measureBytes(platform);
  console.log(`${platform}: ${byteCount} bytes, limit ${maxBytes}`);
  assert(byteCount <= maxBytes, `the ${platform} bundle exceeds its limit`);
}
