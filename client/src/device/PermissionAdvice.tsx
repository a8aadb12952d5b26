import { useTranslation } from "react-i18next";
import { Linking, Platform, View } from "react-native";
import { Button } from "../components/buttons/Button";
import { ButtonRow } from "../components/buttons/ButtonRow";
import { Card } from "../components/cards/Card";
import { Icon, type IconName } from "../components/icons/Icon";
import { AppText } from "../components/text/AppText";

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** The cure lies in the system's settings for this app, which only a phone can open. */
  inSettings?: boolean;
  onRetry: () => void;
}

/** Says why the camera or the location is not to be had, and what to do about it. */
export function PermissionAdvice({ icon, title, text, inSettings, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <View role="status" className="flex-row gap-3">
        <Icon name={icon} />
        <View className="flex-1 gap-1">
          <AppText variant="label">{title}</AppText>
          <AppText>{text}</AppText>
        </View>
      </View>
      <ButtonRow>
        <Button variant="outlined" label={t("scanner.tryAgain")} onPress={onRetry} />
        {inSettings && Platform.OS !== "web" && (
          <Button label={t("scanner.openSettings")} onPress={() => Linking.openSettings()} />
        )}
      </ButtonRow>
    </Card>
  );
}
