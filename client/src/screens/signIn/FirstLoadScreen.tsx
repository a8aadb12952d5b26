import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import type { Query } from "../../components/frames/query";
import { Screen } from "../../components/frames/Screen";
import { useAppDispatch } from "../../store/hooks";
import { signedOut } from "../../store/session";

/** Between signing in and the first answer, when nothing is saved on the phone yet. */
export function FirstLoadScreen({ query }: { query: Query<unknown> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen centred width="narrow" query={{ ...query, data: undefined, currentData: undefined }}>
      {query.error && (
        <Button
          variant="quiet"
          label={t("account.signOut")}
          onPress={() => dispatch(signedOut())}
        />
      )}
    </Screen>
  );
}
