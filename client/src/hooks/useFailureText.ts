import { useTranslation } from "react-i18next";
import type { Failure } from "../services/failure";
import { useFormat } from "./useFormat";

/** Words a refusal by its code. Its `_detailed` text is preferred when all its placeholders can be filled. */
export function useFailureText(): (failure: Failure) => string {
  const { t, i18n } = useTranslation();
  const format = useFormat();

  return ({ code, message, details }) => {
    const key = `refusals.${code}`;
    const replace = {
      ...details,
      titles: details?.titles?.join(", "),
      dueAt: details?.dueAt && format.dateTime(details.dueAt),
    };
    const known = Object.entries(replace).flatMap(([name, value]) =>
      value === undefined ? [] : [name],
    );
    const detailed: unknown = i18n.getResource(i18n.language, "translation", `${key}_detailed`);
    const fillable =
      typeof detailed === "string" &&
      [...detailed.matchAll(/{{(\w+)/g)].every(([, name = ""]) => known.includes(name));
    return t(fillable ? `${key}_detailed` : key, {
      replace,
      defaultValue: message ?? t("refusals.internal_error"),
    });
  };
}
