import { MAX_PATRON_MATCHES } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/buttons/IconButton";
import { SearchField } from "../../../components/fields/SearchField";
import { resultsOf } from "../../../components/frames/query";
import { QueryList } from "../../../components/frames/QueryList";
import { AppText } from "../../../components/text/AppText";
import { ScannerModal } from "../../../device/camera/ScannerModal";
import { useDebounced } from "../../../hooks/useDebounced";
import { useAppNavigation } from "../../../routes/navigation";
import { deskApi } from "../../../services/desk";
import { usePatronLookup } from "../scanning/usePatronLookup";
import { useScannerFocus } from "../scanning/useScannerFocus";
import { PatronCard } from "./PatronCard";

export function PatronsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const field = useScannerFocus();
  const findPatron = usePatronLookup();
  const [typed, setTyped] = useState("");
  const [scanning, setScanning] = useState(false);
  const q = useDebounced(typed.trim());
  const query = deskApi.usePatronsQuery({ query: { q } });

  function open(id: string) {
    setTyped("");
    navigate("Patron", { id });
  }

  async function submit(text: string) {
    setTyped(text);
    const id = await findPatron(text.trim());
    if (id) open(id);
  }

  return (
    <>
      <QueryList
        query={query}
        rowsOf={resultsOf}
        keyOf={({ id }) => id}
        renderRow={(user) => <PatronCard user={user} onPress={() => open(user.id)} />}
        empty={{
          icon: "person-search",
          title: t("desk.patron.noMatch"),
          text: t("desk.patron.noMatchText"),
        }}
        pinned={
          <SearchField
            ref={field}
            label={t("desk.patron.search")}
            maxLength={254}
            selectTextOnFocus
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
            trailing={
              <IconButton
                icon="photo-camera"
                label={t("desk.patron.scanCard")}
                onPress={() => setScanning(true)}
              />
            }
          />
        }
        header={
          q === "" && (
            <AppText variant="title" level={2} className="-mb-1">
              {t("desk.patron.staff")}
            </AppText>
          )
        }
        footer={
          q !== "" &&
          query.data?.results.length === MAX_PATRON_MATCHES && (
            <AppText tone="muted">{t("desk.patron.narrow")}</AppText>
          )
        }
      />
      {scanning && (
        <ScannerModal
          title={t("desk.patron.scanCard")}
          hint={t("desk.patron.scanCardHint")}
          onScan={submit}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}
