import type { StandingChange, User } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../../components/cards/RowGroup";
import { SwitchRow } from "../../../components/fields/SwitchRow";
import { confirm } from "../../../components/overlays/confirm";
import { nameOf } from "../../../components/text/wording";
import { useAction } from "../../../hooks/useAction";
import { useOffline } from "../../../hooks/useOffline";
import { deskApi } from "../../../services/desk";

export function StandingSwitches({ user }: { user: User }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const action = useAction(deskApi.endpoints.changeStanding);
  const change = (body: StandingChange) => action.run({ params: { id: user.id }, body });
  const { cardNumber, cardVerified, verified } = user;

  async function changeRole(staff: boolean) {
    const step = staff ? "grant" : "remove";
    const question = {
      title: t(`desk.standing.${step}.title`, { name: nameOf(user) }),
      message: t(`desk.standing.${step}.message`),
      confirmLabel: t(`desk.standing.${step}.confirm`),
    };
    if (await confirm(question)) await change({ role: staff ? "staff" : "patron" });
  }

  return (
    <RowGroup title={t("desk.standing.title")}>
      <SwitchRow
        icon="verified"
        label={t("account.verified")}
        detail={
          cardNumber ? t("desk.standing.withCard", { cardNumber }) : t("desk.standing.verifyHint")
        }
        // A card number that was typed after the check needs a new one.
        value={verified && (cardVerified || !cardNumber)}
        onChange={(verified) => change({ verified })}
        disabled={offline}
      />
      <SwitchRow
        icon="block"
        label={t("account.suspended")}
        value={user.suspended}
        onChange={(suspended) => change({ suspended })}
        disabled={offline}
      />
      <SwitchRow
        icon="badge"
        label={t("desk.patron.staff")}
        value={user.role === "staff"}
        onChange={changeRole}
        disabled={offline}
      />
    </RowGroup>
  );
}
