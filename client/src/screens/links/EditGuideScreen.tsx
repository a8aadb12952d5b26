import { RecordScreen } from "../../components/forms/RecordScreen";
import { useParams } from "../../routes/navigation";
import { linksApi } from "../../services/links";
import { GuideForm } from "./GuideForm";

export function EditGuideScreen() {
  return (
    <RecordScreen query={linksApi.useGuidesQuery()} id={useParams<"EditGuide">()?.id}>
      {(guide) => <GuideForm guide={guide} />}
    </RecordScreen>
  );
}
