import type { User } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../../components/cards/ListCard";
import { AppText } from "../../../components/text/AppText";
import { joined, nameOf } from "../../../components/text/wording";
import { Initials } from "../../account/Initials";
import { standingChips } from "./standingChips";

export function PatronCard({ user, onPress }: { user: User; onPress?: () => void }) {
  const { t } = useTranslation();
  const { email, patronType, cardBarcode } = user;
  return (
    <ListCard
      title={nameOf(user)}
      subtitle={email}
      chips={standingChips(user, t)}
      leading={<Initials name={nameOf(user)} />}
      onPress={onPress}
    >
      <AppText variant="small" tone="muted">
        {joined(patronType && t(`account.patronTypes.${patronType}`), cardBarcode)}
      </AppText>
    </ListCard>
  );
}
