import { Screen } from "../../components/frames/Screen";

export function SignInScreen() {
  return <Screen>{null}</Screen>;
}
