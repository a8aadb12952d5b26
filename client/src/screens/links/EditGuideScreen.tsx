import { Screen } from "../../components/frames/Screen";
import { useParams } from "../../routes/navigation";
import { linksApi } from "../../services/links";
import { GuideForm } from "./GuideForm";

export function EditGuideScreen() {
  const id = useParams<"EditGuide">()?.id;
  return (
    <Screen query={linksApi.useGuidesQuery()}>
      {({ results }) => <GuideForm guide={results.find((row) => row.id === id)} />}
    </Screen>
  );
}
