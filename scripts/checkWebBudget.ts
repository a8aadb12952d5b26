import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { WEB_BUILD } from "../server/src/config/paths";

const BUDGET_KB = 850;

const kb = readdirSync(WEB_BUILD, { recursive: true, encoding: "utf8" })
  .filter((name) => name.endsWith(".js.gz"))
  .reduce((sum, name) => sum + statSync(join(WEB_BUILD, name)).size / 1000, 0);

console.log(`Web JavaScript: ${Math.round(kb)} KB gzipped, of ${BUDGET_KB} allowed`);
if (kb === 0 || kb > BUDGET_KB) process.exit(1);
