import { Screen } from "../../../components/frames/Screen";
import { useParams } from "../../../routes/navigation";
import { deskApi } from "../../../services/desk";
import { TopUp } from "../../printing/TopUp";
import { Columns } from "../Columns";
import { LendStation } from "./LendStation";
import { PatronCard } from "./PatronCard";
import { PatronLoans } from "./PatronLoans";
import { PatronReservations } from "./PatronReservations";
import { ResetCodeButton } from "./ResetCodeButton";
import { StandingSwitches } from "./StandingSwitches";

export function PatronScreen() {
  const { id } = useParams<"Patron">();
  const query = deskApi.usePatronFileQuery({ params: { id } });
  // Never the previous patron's, which a query keeps while the next card loads.
  const file = query.currentData;
  return (
    <Screen key={id} query={{ ...query, data: file }} width="wide">
      <Columns
        main={
          <>
            {file && <PatronCard user={file.user} />}
            <LendStation patronId={id} refusal={file?.borrowRefusal} />
            {file && <PatronLoans loans={file.loans} />}
            {file && <PatronReservations reservations={file.reservations} />}
          </>
        }
        side={
          file && (
            <>
              <StandingSwitches user={file.user} />
              <ResetCodeButton user={file.user} />
              <TopUp patron={file.user} />
            </>
          )
        }
      />
    </Screen>
  );
}
