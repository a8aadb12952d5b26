import { printingPatron } from "./printing";
import { testLibrary } from "./testLibrary";

/** A test library that listens on loopback, for real uploads, and a patron with a balance. */
export async function printShop(cents: number, options?: Parameters<typeof testLibrary>[0]) {
  const test = await testLibrary(options);
  const url = `${await test.app.listen({ host: "127.0.0.1", port: 0 })}/api`;
  const customer = async (cents: number) =>
    printingPatron(url, test.staff, await test.patron(), cents);
  return {
    ...test,
    url,
    customer,
    ana: await customer(cents),
    filesKept: async () =>
      (await test.db.selectFrom("printFiles").select("jobId").execute()).length,
  };
}
