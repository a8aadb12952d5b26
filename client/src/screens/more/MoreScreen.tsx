import { Screen } from "../../components/frames/Screen";

export function MoreScreen() {
  return <Screen>{null}</Screen>;
}
