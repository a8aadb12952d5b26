import { Screen } from "../../components/frames/Screen";

export function StaffScreen() {
  return <Screen>{null}</Screen>;
}
