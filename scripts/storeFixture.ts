// Stores the demo library as this release writes it, for later releases to open in their tests.
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { version } from "../package.json";
import { issueSignIns } from "../server/src/demo/people";
import { seedDemo } from "../server/src/demo/seed";
import { snapshot } from "../server/src/models/backup";
import { openStore } from "../server/src/models/openStore";

const fixture = `server/src/models/fixtures/release-${version.replace(/(\.0)+$/, "")}.sqlite.gz`;
if (existsSync(fixture)) {
  console.error(
    `${fixture} exists, and must stay as its release wrote it. Raise the version first.`,
  );
  process.exit(1);
}

// The demo takes the machine's time zone.
process.env.TZ = "UTC";
const now = Date.parse("2030-01-07T10:00:00Z");

const store = await openStore({});
await seedDemo(store, now);
await issueSignIns({ store, clock: { now: () => now } }, { secret: false });

const folder = mkdtempSync(join(tmpdir(), "library-patron-"));
const file = join(folder, "library.sqlite");
await snapshot(store, file);
writeFileSync(fixture, gzipSync(readFileSync(file), { level: 9 }));
rmSync(folder, { recursive: true });
console.log(`Wrote ${fixture}`);
