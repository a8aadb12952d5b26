import { telUrl } from "./telUrl";

it.each([
  ["+49 30 23125 000", "tel:+493023125000"],
  ["+49 (0)30 23125-000", "tel:+493023125000"],
  ["030/23125–000", "tel:03023125000"],
  ["(212) 555-0100 ext. 12", "tel:2125550100"],
  ["Tel. 020 7946 0000", "tel:02079460000"],
])("dials %s", (written, url) => expect(telUrl(written)).toBe(url));
