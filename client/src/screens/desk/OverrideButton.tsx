import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { useOffline } from "../../hooks/useOffline";
import type { Failure } from "../../services/failure";
import { OverrideModal } from "./OverrideModal";

interface Props {
  failure: Failure | undefined;
  /** What goes ahead, such as "Lend anyway". */
  label: string;
  onOverride: (reason: string) => void;
}

/** Offers to set a limit aside, if the server said that this one can be. */
export function OverrideButton({ failure, label, onOverride }: Props) {
  const { t } = useTranslation();
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  if (!failure?.details?.overridable) return null;
  return (
    <>
      <Button
        variant="outlined"
        icon="gavel"
        label={t("desk.override.open")}
        disabled={offline}
        onPress={() => setAsking(true)}
        className="self-start"
      />
      {asking && (
        <OverrideModal
          failure={failure}
          label={label}
          onClose={() => setAsking(false)}
          onOverride={onOverride}
        />
      )}
    </>
  );
}
