import type { Position } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import { PermissionAdvice } from "../../device/PermissionAdvice";
import { useFormat } from "../../hooks/useFormat";
import { useSettings } from "../../hooks/useHome";
import { useAppNavigation } from "../../routes/navigation";
import { useColours } from "../../theme/useColours";
import { bearingOf, isPlaced } from "./bearing";
import { DemoMove } from "./DemoMove";
import { DemoPretend } from "./DemoPretend";
import type { Whereabouts } from "./useWhereabouts";

interface Props {
  whereabouts: Whereabouts;
  demo: boolean;
  onRetry: () => void;
  onPretend: (position: Position) => void;
}

/** One line while all is well, and advice when it is not. */
export function LocationStatus({ whereabouts: { state, fix }, demo, onRetry, onPretend }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ink } = useColours();
  const { navigate } = useAppNavigation();
  const settings = useSettings();
  const bearing = fix && bearingOf(fix, settings);
  const lengthOf = (metres: number) =>
    metres < 1000
      ? `${format.number(metres)} m`
      : `${format.number(metres / 1000, metres < 10_000 ? 1 : 0)} km`;

  if (bearing && bearing.verdict !== "inside") {
    const distance = lengthOf(bearing.metres);
    if (demo)
      return (
        <DemoMove
          fix={fix}
          distance={isPlaced(settings) ? distance : undefined}
          onMoved={onRetry}
        />
      );
    return (
      <PermissionAdvice
        icon="wrong-location"
        title={t(`borrow.location.${bearing.verdict}.title`)}
        text={t(`borrow.location.${bearing.verdict}.text`, {
          distance,
          accuracy: lengthOf(fix.accuracy),
        })}
        onRetry={onRetry}
      />
    );
  }
  if (state === "asking" || state === "locating" || state === "located") {
    return (
      <View role="status" aria-live="polite" className="min-h-6 flex-row items-center gap-2">
        {fix ? (
          <Icon name="where-to-vote" size={20} />
        ) : (
          <ActivityIndicator aria-hidden color={ink} />
        )}
        <AppText variant="small" className="flex-1">
          {t(fix ? "borrow.location.inside" : "borrow.location.checking")}
        </AppText>
      </View>
    );
  }
  return (
    <>
      {demo && <DemoPretend onPretend={onPretend} />}
      <PermissionAdvice
        icon="location-off"
        title={t(`borrow.location.${state}.title`)}
        text={t(`borrow.location.${state}.text`)}
        inSettings={state === "denied" || state === "approximate"}
        onRetry={onRetry}
      />
      {state !== "noFix" && (
        <Button
          variant="outlined"
          icon="badge"
          label={t("borrow.showCard")}
          onPress={() => navigate("LibraryCard")}
        />
      )}
    </>
  );
}
