import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { isPassing, type Failure } from "../../../services/failure";
import { OverrideButton } from "../OverrideButton";
import { useDeskFailureText } from "../useDeskFailureText";
import type { Scan, ScanInput } from "./useScanQueue";
import { Verdict, type VerdictProps } from "./Verdict";

interface Props<Answer> {
  scan: Scan<Answer>;
  large: boolean;
  verdictOf: (answer: Answer) => VerdictProps;
  onResend: (input: ScanInput) => void;
}

export function ScanResult<Answer>({ scan, large, verdictOf, onResend }: Props<Answer>) {
  const { t } = useTranslation();
  const textOf = useDeskFailureText();
  const { input, outcome } = scan;
  const subject = input.barcode;
  const failure = outcome?.ok === false ? outcome.failure : undefined;

  const failed = (failure: Failure): VerdictProps => ({
    tone: "bad",
    icon: "block",
    headline: t(isPassing(failure) ? "desk.scan.unconfirmed" : "desk.scan.refused"),
    subject,
    detail: textOf(failure),
  });
  const verdict: VerdictProps = !outcome
    ? { tone: "neutral", icon: "hourglass-top", headline: t("desk.scan.sending"), subject }
    : outcome.ok
      ? verdictOf(outcome.answer)
      : failed(outcome.failure);

  return (
    <View role="listitem" className="gap-2">
      <Verdict large={large} {...verdict} />
      {failure && isPassing(failure) && (
        <Button
          variant="outlined"
          icon="refresh"
          label={t("common.retry")}
          onPress={() => onResend(input)}
          className="self-start"
        />
      )}
      <OverrideButton
        failure={failure}
        label={t("desk.override.lend")}
        onOverride={(overrideReason) => onResend({ ...input, overrideReason })}
      />
    </View>
  );
}
