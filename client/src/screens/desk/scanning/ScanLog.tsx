import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { ScanResult } from "./ScanResult";
import type { ScanQueue } from "./useScanQueue";
import type { VerdictProps } from "./Verdict";

interface Props<Answer> {
  queue: ScanQueue<Answer>;
  verdictOf: (answer: Answer) => VerdictProps;
}

/** The last scan's result in large, over those before it. */
export function ScanLog<Answer>({ queue: { scans, add, clear }, verdictOf }: Props<Answer>) {
  const { t } = useTranslation();
  if (scans.length === 0) return null;
  return (
    <>
      <View role="list" aria-label={t("desk.scan.log")} aria-live="polite" className="gap-2">
        {scans.map((scan, index) => (
          <ScanResult
            key={scan.id}
            scan={scan}
            large={index === 0}
            verdictOf={verdictOf}
            onResend={(input) => add(input, scan)}
          />
        ))}
      </View>
      <Button variant="quiet" label={t("desk.scan.clear")} onPress={clear} className="self-end" />
    </>
  );
}
