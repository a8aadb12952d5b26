import type { Loan } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Screen } from "../../components/frames/Screen";
import { ActionMessage } from "../../components/status/ActionMessage";
import { AppText } from "../../components/text/AppText";
import { Scanner } from "../../device/camera/Scanner";
import { useDemo } from "../../hooks/useDemo";
import { useSettings } from "../../hooks/useHome";
import { useAppNavigation, useParams } from "../../routes/navigation";
import { loansApi } from "../../services/loans";
import { BarcodeEntry } from "./BarcodeEntry";
import { isPlaced } from "./bearing";
import { DemoLabel } from "./DemoLabel";
import { LimitWarning } from "./LimitWarning";
import { LocationStatus } from "./LocationStatus";
import { Receipt } from "./Receipt";
import { useCheckout } from "./useCheckout";
import { useWhereabouts } from "./useWhereabouts";

/** In these states no scan could succeed. While asking, the camera's question waits its turn. */
const NO_SCANNING = ["asking", "denied", "servicesOff", "approximate"];

export function SelfCheckout() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const itemId = useParams<"Borrow">()?.itemId;
  const item = loansApi.useItemQuery(
    { params: { id: itemId ?? "" } },
    { skip: !itemId },
  ).currentData;
  const demo = useDemo();
  const placed = isPlaced(useSettings());
  const { whereabouts, locate, pretend } = useWhereabouts();
  const [barcode, setBarcode] = useState("");
  const [receipt, setReceipt] = useState<Loan>();
  const checkout = useCheckout({
    expectedItemId: itemId,
    locate,
    onBorrowed(loan) {
      Keyboard.dismiss();
      setBarcode("");
      setReceipt(loan);
      navigation.setParams({ itemId: undefined });
    },
  });

  // What was scanned stays in the field, so that a failed try needs no second scan.
  function borrow(scanned: string) {
    setBarcode(scanned);
    checkout.borrow(scanned);
  }

  function tryAgain() {
    if (checkout.failure?.code === "outside_library" && barcode) return checkout.borrow(barcode);
    checkout.reset();
    void locate();
  }

  return (
    <Screen>
      {item && (
        <AppText variant="label" numberOfLines={2}>
          {item.title}
        </AppText>
      )}
      <LocationStatus
        whereabouts={whereabouts}
        demo={demo}
        onRetry={tryAgain}
        onPretend={pretend}
      />
      {placed && !NO_SCANNING.includes(whereabouts.state) && (
        <>
          <Scanner
            hint={t("borrow.scanHint")}
            paused={checkout.disabled || Boolean(receipt)}
            onScan={borrow}
          />
          {checkout.message ? <ActionMessage action={checkout} /> : !receipt && <LimitWarning />}
          <BarcodeEntry value={barcode} onChange={setBarcode} action={checkout} onSubmit={borrow} />
          {demo && <DemoLabel item={item} disabled={checkout.disabled} onPick={borrow} />}
        </>
      )}
      {receipt && (
        <Receipt
          loan={receipt}
          onScanAnother={() => setReceipt(undefined)}
          onDone={() => {
            setReceipt(undefined);
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
