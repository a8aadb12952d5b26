import { useOpenLink } from "../../hooks/useOpenLink";
import { EResourceList } from "./EResourceList";

export function EResourcesScreen() {
  const openLink = useOpenLink();
  return <EResourceList onPress={({ url, name }) => openLink(url, name)} />;
}
