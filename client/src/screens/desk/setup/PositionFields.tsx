import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { FormNumber } from "../../../components/forms/FormNumber";
import { Message } from "../../../components/status/Message";
import { locationObstacle, takeFix, type LocationProblem } from "../../../device/location";
import { useCramped } from "../../../hooks/useCramped";
import type { SettingsForm } from "./useSettingsForm";

const AXES = ["latitude", "longitude"] as const;

type Reading = "busy" | LocationProblem | { accuracy: number };

export function PositionFields({ form }: { form: SettingsForm }) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const [reading, setReading] = useState<Reading>();

  async function locate() {
    setReading("busy");
    const fix = (await locationObstacle({ ask: true })) ?? (await takeFix()) ?? "noFix";
    setReading(fix);
    if (typeof fix === "string") return;
    form.clearErrors(AXES);
    // Six decimals are a tenth of a metre.
    for (const axis of AXES)
      form.setValue(axis, Number(fix[axis].toFixed(6)), { shouldDirty: true });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {AXES.map((axis) => (
          <View key={axis} className={cramped ? "w-full" : "grow basis-32"}>
            <FormNumber
              form={form}
              name={axis}
              label={t(`desk.settings.labels.${axis}`)}
              invalidText={t("desk.settings.bothAxes")}
              // The decimal keypad of iOS has no minus sign.
              inputMode={undefined}
              keyboardType="numbers-and-punctuation"
            />
          </View>
        ))}
      </View>
      <Button
        variant="outlined"
        icon="my-location"
        label={t("desk.settings.here")}
        busy={reading === "busy"}
        onPress={locate}
      />
      {typeof reading === "object" ? (
        <Message
          tone={
            reading.accuracy > (form.getValues("checkoutRadiusMetres") ?? 0) ? "caution" : "good"
          }
          text={t("desk.settings.located", { metres: Math.ceil(reading.accuracy) })}
        />
      ) : (
        reading &&
        reading !== "busy" && <Message tone="bad" text={t(`desk.settings.unlocated.${reading}`)} />
      )}
    </>
  );
}
