import { Screen } from "../../components/frames/Screen";

export function HomeScreen() {
  return <Screen>{null}</Screen>;
}
