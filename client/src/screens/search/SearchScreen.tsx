import { Screen } from "../../components/frames/Screen";

export function SearchScreen() {
  return <Screen>{null}</Screen>;
}
