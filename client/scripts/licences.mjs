// Rewrites the list on the Licences screen. license-report's own command also asks the registry
// about every package, so only its reader of installed packages is used.
import { addLocalPackageData } from "license-report/lib/addLocalPackageData.js";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

const client = join(import.meta.dirname, "..");
const { dependencies } = JSON.parse(await readFile(join(client, "package.json"), "utf8"));

const licences = [];
for (const name of Object.keys(dependencies)) {
  if (name.startsWith("@library-patron/")) continue;
  const found = await addLocalPackageData({ fullName: name, alias: "" }, client, []);
  licences.push({ name, licence: found.licenseType });
}
const list = join(client, "src/screens/more/licences.json");
await writeFile(list, `${JSON.stringify(licences, null, 2)}\n`);
