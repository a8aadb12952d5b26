import type { User } from "@library-patron/contract";
import type { TFunction } from "i18next";
import type { ChipProps } from "../../../components/status/Chip";

export const standingChips = (user: User, t: TFunction): (ChipProps | false)[] => [
  user.suspended && { label: t("account.suspended"), tone: "bad" },
  user.verified && { label: t("account.verified"), tone: "good", icon: "verified" },
  user.role === "staff" && { label: t("desk.patron.staff"), tone: "booked" },
];
