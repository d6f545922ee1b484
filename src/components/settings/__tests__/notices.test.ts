import { dependencies } from "../../../../package.json";
import { libraries } from "../notices";

test("every dependency has its licence's terms (`npm run licences` lists a new one)", () => {
  const listed = libraries
    .filter(({ terms }) => terms !== "")
    .flatMap(({ holders }) => holders.flatMap(({ names }) => names));
  expect(Object.keys(dependencies).filter((name) => !listed.includes(name))).toEqual([]);
});
