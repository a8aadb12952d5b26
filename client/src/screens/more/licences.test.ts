import { dependencies } from "../../../package.json";
import licences from "./licences.json";

it("lists every library of the app; `npm run -w client licences` updates it", () => {
  const libraries = Object.keys(dependencies).filter(
    (name) => !name.startsWith("@library-patron/"),
  );
  expect(licences.map(({ name }) => name)).toEqual(libraries);
});
