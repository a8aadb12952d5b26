import type { CatalogueItem } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Strip } from "../../components/fields/Strip";
import { AppText } from "../../components/text/AppText";
import { useAppNavigation } from "../../routes/navigation";
import { CopyList } from "./CopyList";
import { OfferCard } from "./OfferCard";

/** What the patron can do with a title, and where its copies stand, one volume at a time. */
export function Holdings({ item }: { item: CatalogueItem }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { offers, title, isbn } = item;
  const [volume, setVolume] = useState(
    () => offers.find((offer) => offer.reservationId ?? offer.loanId)?.volume,
  );
  const offer = offers.find((each) => each.volume === volume) ?? offers[0];

  if (!offer) {
    if (item.onlineUrl) return null;
    return (
      <Card>
        <AppText variant="label">{t("item.noCopies")}</AppText>
        <Button
          variant="outlined"
          label={t("search.request")}
          onPress={() => navigate("Requests", { title, isbn: isbn ?? undefined })}
        />
      </Card>
    );
  }

  const copies = item.copies.filter((copy) => copy.volume === offer.volume);
  return (
    <>
      {offers.length > 1 && (
        <Strip
          label={t("item.volume")}
          options={offers.map((each) => ({
            value: each.volume,
            label: each.volume ?? t("item.unnumbered"),
            detail: t("item.volumeAvailable", { number: each.availableCount }),
          }))}
          value={offer.volume}
          onChange={setVolume}
        />
      )}
      <OfferCard itemId={item.id} offer={offer} copies={copies} />
      <CopyList key={offer.volume} copies={copies} />
    </>
  );
}
