import { NOTICE_KINDS, type NoticeKind } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { Screen } from "../../components/frames/Screen";
import { AppText } from "../../components/text/AppText";
import { useAccount } from "../../hooks/useHome";
import { NOTICE_LOOKS } from "../notices/noticeLooks";
import { useChangeAccount } from "./useChangeAccount";

export function NoticeSettingsScreen() {
  const { t } = useTranslation();
  const { mutedNotices } = useAccount();
  const change = useChangeAccount();
  const turn = (kind: NoticeKind, on: boolean) =>
    change.run({
      body: {
        mutedNotices: on ? mutedNotices.filter((other) => other !== kind) : [...mutedNotices, kind],
      },
    });
  return (
    <Screen>
      <AppText tone="muted">{t("notices.settingsHelp")}</AppText>
      <RowGroup>
        {NOTICE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={NOTICE_LOOKS[kind].icon}
            label={t(`notices.kinds.${kind}`)}
            value={!mutedNotices.includes(kind)}
            onChange={(on) => turn(kind, on)}
            disabled={change.disabled}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
