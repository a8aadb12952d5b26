import { View } from "react-native";
import { ListCard } from "../../components/cards/ListCard";
import { AppText } from "../../components/text/AppText";
import { useAccount } from "../../hooks/useHome";
import { useTranslation } from "react-i18next";

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map(([first = ""]) => first);
  return [letters.shift(), letters.pop()].join("").toUpperCase();
}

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
      leading={
        <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-page">
          <AppText variant="title" maxFontSizeMultiplier={1}>
            {initialsOf(name)}
          </AppText>
        </View>
      }
    />
  );
}
