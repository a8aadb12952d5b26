import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/cards/ListCard";
import { useAccount } from "../../hooks/useHome";
import { Initials } from "./Initials";

/** Who is signed in. */
export function ProfileCard({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const { name, email, suspended } = useAccount();
  return (
    <ListCard
      title={name}
      subtitle={email}
      chips={[suspended && { label: t("account.suspended"), tone: "bad" }]}
      onPress={onPress}
      leading={<Initials name={name} />}
    />
  );
}
