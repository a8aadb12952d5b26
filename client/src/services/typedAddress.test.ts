import { typedAddress } from "./typedAddress";

it.each([
  ["library.example.org", "https://library.example.org/api"],
  [" https://library.example.org/ ", "https://library.example.org/api"],
  ["https://example.org/library/api/", "https://example.org/library/api"],
  ["http://192.168.1.20:8080", "http://192.168.1.20:8080/api"],
])("reads %j as %s", (typed, apiUrl) => {
  expect(typedAddress.parse(typed)).toBe(apiUrl);
});

it.each(["", "my library", "ftp://example.org"])("refuses %j", (typed) => {
  expect(typedAddress.safeParse(typed).success).toBe(false);
});
