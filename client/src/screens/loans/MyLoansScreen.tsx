import { Screen } from "../../components/frames/Screen";

export function MyLoansScreen() {
  return <Screen>{null}</Screen>;
}
