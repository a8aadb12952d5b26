import { ITEM_FORMATS } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { RowGroup } from "../../components/cards/RowGroup";
import { ChoiceChips } from "../../components/fields/ChoiceChips";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { TextField } from "../../components/fields/TextField";
import { ModalCard } from "../../components/overlays/ModalCard";
import type { Filters } from "./filters";

const yearIn = (text: string) => {
  const digits = text.replace(/\D/g, "");
  return digits === "" ? undefined : Number(digits);
};

interface Props {
  filters: Filters;
  /** However the card is closed, what was chosen is applied. */
  onClose: (filters: Filters) => void;
}

export function FilterModal({ filters, onClose }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  const change = (part: Filters) => setDraft({ ...draft, ...part });

  function apply() {
    const { yearFrom = -Infinity, yearTo = Infinity } = draft;
    onClose(yearFrom > yearTo ? { ...draft, yearFrom: yearTo, yearTo: yearFrom } : draft);
  }

  return (
    <ModalCard title={t("search.filters")} onClose={apply}>
      <ChoiceChips
        label={t("search.format")}
        options={[undefined, ...ITEM_FORMATS].map((value) => ({
          value,
          label: value ? t(`item.formats.${value}`) : t("search.anyFormat"),
        }))}
        value={draft.format}
        onChange={(format) => change({ format })}
      />
      <View className="flex-row gap-3">
        {(["yearFrom", "yearTo"] as const).map((bound) => (
          <View key={bound} className="flex-1">
            <TextField
              label={t(`search.${bound}`)}
              inputMode="numeric"
              maxLength={4}
              value={draft[bound]?.toString() ?? ""}
              onChangeText={(text) => change({ [bound]: yearIn(text) })}
              onSubmitEditing={apply}
            />
          </View>
        ))}
      </View>
      <RowGroup>
        <SwitchRow
          label={t("search.availableOnly")}
          value={Boolean(draft.available)}
          onChange={(on) => change({ available: on ? "true" : undefined })}
        />
      </RowGroup>
      <Button label={t("search.showResults")} onPress={apply} />
    </ModalCard>
  );
}
