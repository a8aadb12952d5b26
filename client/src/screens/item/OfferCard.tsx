import type { Copy, Offer } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { RowGroup } from "../../components/cards/RowGroup";
import { Icon } from "../../components/icons/Icon";
import { Message } from "../../components/status/Message";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";
import { useHome } from "../../hooks/useHome";
import { useAppNavigation } from "../../routes/navigation";
import { BorrowButton } from "../borrow/BorrowButton";
import { useReserve } from "../reservations/useReserve";
import { useReservationChip } from "../reservations/useReservationChip";

/** Reasons not to borrow that the card's heading, or the Borrow button itself, already gives. */
const SAID_ELSEWHERE = ["copy_on_loan", "not_for_loan", "self_checkout_off", "not_verified"];

interface Props {
  itemId: string;
  offer: Offer;
  copies: Copy[];
}

export function OfferCard({ itemId, offer, copies }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { loans, reservations } = useHome();
  const chipOf = useReservationChip();
  const reserve = useReserve();
  const { volume, availableCount, queueLength, borrowRefusal, reserveRefusal } = offer;

  const loan = loans.find(({ id }) => id === offer.loanId);
  const reservation = reservations.find((each) => each.itemId === itemId && each.volume === volume);
  const notForLoan = borrowRefusal === "not_for_loan";
  const withinReach = !notForLoan && borrowRefusal !== "copy_on_loan";
  const barred =
    borrowRefusal && !SAID_ELSEWHERE.includes(borrowRefusal) ? borrowRefusal : undefined;
  const [nextDue] = copies.flatMap(({ dueAt }) => dueAt ?? []).sort();

  const heading = notForLoan
    ? t("item.notForLoan")
    : availableCount > 0
      ? t("item.available", { count: availableCount })
      : t(withinReach ? "item.heldForYou" : "item.noneAvailable");

  return (
    <>
      <RowGroup
        rows={[
          loan && {
            icon: "library-books",
            label: t("item.yourLoan"),
            detail: t("loans.due", { when: format.dateTime(loan.dueAt) }),
            onPress: () => navigate("Loan", { id: loan.id }, { pop: true }),
          },
          reservation && {
            icon: "bookmark",
            label: t("item.yourReservation"),
            chip: chipOf(reservation),
            onPress: () => navigate("Reservation", { id: reservation.id }, { pop: true }),
          },
        ]}
      />
      <Card>
        <View className="flex-row gap-3">
          <Icon name={withinReach ? "check-circle" : notForLoan ? "local-library" : "schedule"} />
          <View className="flex-1 gap-0.5">
            <AppText variant="label">{heading}</AppText>
            {!withinReach && nextDue && (
              <AppText variant="small" tone="muted">
                {t("item.nextDue", { when: format.dateTime(nextDue) })}
              </AppText>
            )}
            {availableCount === 0 && !notForLoan && (
              <AppText variant="small" tone="muted">
                {queueLength > 0
                  ? t("item.waiting", { count: queueLength })
                  : t("item.nobodyWaiting")}
              </AppText>
            )}
          </View>
        </View>
        {barred && <Message tone="caution" text={t(`refusals.${barred}`)} />}
        {withinReach && !barred && <BorrowButton itemId={itemId} />}
        {!reserveRefusal && !reservation && (
          <Button
            icon="bookmark-add"
            label={t("reservations.reserve")}
            action={reserve}
            onPress={() => reserve.run({ body: { itemId, volume } })}
          />
        )}
      </Card>
    </>
  );
}
