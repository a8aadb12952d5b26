import { testLibrary } from "./testLibrary";

/** A library in which Ana has just borrowed the only copy of a title, and Ben has nothing. */
export async function libraryWithLoan(options?: Parameters<typeof testLibrary>[0]) {
  const library = await testLibrary(options);
  const [ana, ben] = [await library.patron(), await library.patron()];
  const { itemId, barcode } = await library.title();
  return { ...library, ana, ben, itemId, barcode, loan: await ana.borrow(barcode) };
}
