import { bookingCalls, DAY, homeCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { bookingLibrary } from "../testing/bookingLibrary";
import { queriesOf } from "../testing/queries";

test("Home takes as many queries for many loans and bookings as for one", async () => {
  const { ana, title, book, resource, advance } = await bookingLibrary({
    settings: { loanDays: 2 },
  });
  const home = () => ana.call(homeCalls.read);
  async function queriesWithOneMore(day: string) {
    await ana.borrow((await title()).barcode);
    await book(ana, `${day}T11:00Z`, `${day}T11:30Z`, await resource("pc", day));
    await home();
    return (await queriesOf(home)).length;
  }
  const forOne = await queriesWithOneMore("2030-01-10");
  await queriesWithOneMore("2030-01-11");
  expect(await queriesWithOneMore("2030-01-12")).toBe(forOne);

  advance(DAY);
  expect(await home()).toMatchObject({ unreadNotices: 3, bookings: { length: 3 } });
});

test("each listed booking has its own verdict on extending", async () => {
  const { ana, ben, book, resource } = await bookingLibrary();
  const [elm, pc] = [await resource("room", "Elm"), await resource("pc", "PC 1")];
  await book(ana, "11:00", "11:30");
  await book(ben, "11:30", "12:00");
  await book(ana, "13:00", "14:30", elm);
  await book(ana, "14:30", "15:00", pc);
  await book(ben, "15:00", "15:30", elm);
  const { results } = await ana.call(bookingCalls.list);
  expect(results.map(({ resource, extendRefusal }) => [resource.name, extendRefusal])).toEqual([
    ["Oak", "slot_taken"],
    ["Elm", "daily_limit"],
    ["PC 1", null],
  ]);
});
