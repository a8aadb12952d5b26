import { searchWords, type Spot } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { EmptyState } from "../../components/status/EmptyState";
import { kindText, pinRow, spotText } from "./pinLooks";

interface Props {
  spots: Spot[];
  typed: string;
  onChoose: (spot: Spot) => void;
}

const MAX_RESULTS = 50;

/** The places whose label or kind has a word that begins with each typed word. */
export function PlaceResults({ spots, typed, onChoose }: Props) {
  const { t } = useTranslation();
  const wanted = searchWords(typed);
  const matches = spots.filter(({ pin }) => {
    const words = searchWords(`${pin.label} ${kindText(pin, t)}`);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  });
  if (matches.length === 0)
    return (
      <EmptyState
        icon="search-off"
        title={t("floors.noMatches")}
        text={t("floors.noMatchesHelp")}
      />
    );
  return (
    <RowGroup
      rows={matches.slice(0, MAX_RESULTS).map((spot) => ({
        ...pinRow(spot.pin, () => onChoose(spot)),
        detail: spotText(spot, t),
      }))}
    />
  );
}
