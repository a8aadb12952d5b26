import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";

function issueText(issue: z.core.$ZodRawIssue, t: TFunction): string {
  const { input } = issue;
  if (input === undefined || input === null || input === "") return t("fields.required");
  switch (issue.code) {
    case "too_small":
      if (issue.origin !== "string") return t("fields.atLeast", { limit: issue.minimum });
      return issue.minimum === 1
        ? t("fields.required")
        : t("fields.tooShort", { limit: issue.minimum });
    case "too_big":
      return t(issue.origin === "string" ? "fields.tooLong" : "fields.atMost", {
        limit: issue.maximum,
      });
    case "invalid_format":
      if (issue.format === "email") return t("fields.email");
      return t(issue.format === "url" ? "fields.url" : "fields.invalid");
    case "invalid_type":
      if (issue.expected === "int") return t("fields.wholeNumber");
      return t(issue.expected === "number" ? "fields.number" : "fields.invalid");
    default:
      return t("fields.invalid");
  }
}

/** A form that is checked by the contract's own schema, with its errors in the user's language. */
export function useSchemaForm<Typed extends FieldValues, Checked extends FieldValues>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
) {
  const { t } = useTranslation();
  return useForm<Typed, unknown, Checked>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => issueText(issue, t) }),
  });
}
