import { MAX_PRINT_COPIES, printCost } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { RowGroup } from "../../components/cards/RowGroup";
import { Stepper } from "../../components/fields/Stepper";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { Figure } from "../../components/text/Figure";
import type { PickedFile } from "../../device/filePicker";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useHome } from "../../hooks/useHome";
import { printingApi } from "../../services/printing";

export interface CountedFile {
  file: PickedFile;
  pages: number;
}

interface Props extends CountedFile {
  onSent: () => void;
  onPriceChanged: () => void;
}

export function PrintOptions({ file, pages, onSent, onPriceChanged }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { user, settings } = useHome();
  const [options, setOptions] = useState({ copies: 1, colour: false, duplex: false });
  const send = useAction(printingApi.endpoints.sendPrintJob, {
    inline: true,
    onSuccess() {
      showToast(t("printing.sent"));
      onSent();
    },
    onFailure: ({ code }) => code === "price_changed" && onPriceChanged(),
  });
  const change = (changed: Partial<typeof options>) => {
    send.reset();
    setOptions({ ...options, ...changed });
  };
  const cost = printCost({ pages, ...options }, settings);
  const left = user.printBalance - cost;

  return (
    <>
      <RowGroup
        rows={[
          { icon: "description", label: file.name, detail: t("printing.pages", { count: pages }) },
        ]}
      >
        <View className="py-2 pl-4 pr-3">
          <Stepper
            label={t("printing.copies")}
            value={options.copies}
            min={1}
            max={MAX_PRINT_COPIES}
            disabled={send.busy}
            onChange={(copies) => change({ copies })}
          />
        </View>
        {(["colour", "duplex"] as const).map((name) => (
          <SwitchRow
            key={name}
            label={t(`printing.${name}`)}
            value={options[name]}
            disabled={send.busy}
            onChange={(on) => change({ [name]: on })}
          />
        ))}
      </RowGroup>
      <View aria-live="polite" className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Figure compact value={money(cost)} label={t("printing.cost")} />
        <Figure
          compact
          value={money(Math.abs(left))}
          label={t(left < 0 ? "printing.missing" : "printing.left")}
        />
      </View>
      <ActionMessage action={send} />
      <Button
        label={t("printing.send")}
        icon="print"
        action={send}
        onPress={() => send.run({ file, ...options, expectedCents: cost })}
      />
    </>
  );
}
