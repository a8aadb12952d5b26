import type { ShelfRange } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { IconButton } from "../../../components/buttons/IconButton";
import { RowGroup } from "../../../components/cards/RowGroup";
import { Section } from "../../../components/cards/Section";
import { QueryView } from "../../../components/frames/QueryView";
import { AppText } from "../../../components/text/AppText";
import { useAction } from "../../../hooks/useAction";
import { floorsApi } from "../../../services/floors";
import { ShelfRangeModal } from "./ShelfRangeModal";

/** The locations and shelf marks that lead to one shelf pin. */
export function ShelfRanges({ pinId }: { pinId: string }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const query = floorsApi.useShelfRangesQuery({ params: { id: pinId } });
  const remove = useAction(floorsApi.endpoints.removeShelfRange);

  function textOf({ location, firstMark, lastMark }: ShelfRange) {
    const marks = firstMark || lastMark ? `${firstMark || "…"} – ${lastMark || "…"}` : undefined;
    return `${location || t("floors.everyLocation")}: ${marks ?? t("floors.everyMark")}`;
  }

  return (
    <Section title={t("floors.shelved")}>
      <QueryView query={query}>
        {({ results }) =>
          results.length === 0 ? (
            <AppText tone="muted">{t("floors.nothingShelved")}</AppText>
          ) : (
            <RowGroup>
              {results.map((range) => (
                <View key={range.id} className="flex-row items-center gap-2 py-1 pl-4 pr-1">
                  <AppText className="flex-1">{textOf(range)}</AppText>
                  <IconButton
                    icon="delete"
                    label={t("floors.removeRange", { range: textOf(range) })}
                    disabled={remove.disabled}
                    onPress={() => remove.run({ params: { id: range.id } })}
                  />
                </View>
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <Button
        label={t("floors.addRange")}
        icon="add"
        variant="outlined"
        onPress={() => setAdding(true)}
      />
      {adding && <ShelfRangeModal pinId={pinId} onClose={() => setAdding(false)} />}
    </Section>
  );
}
