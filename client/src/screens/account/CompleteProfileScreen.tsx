import { Screen } from "../../components/frames/Screen";

export function CompleteProfileScreen() {
  return <Screen>{null}</Screen>;
}
