import { MAX_TOP_UP_CENTS, type User } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { Card } from "../../components/cards/Card";
import { FormText } from "../../components/forms/FormText";
import { confirm } from "../../components/overlays/confirm";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { Figure } from "../../components/text/Figure";
import { nameOf } from "../../components/text/wording";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useSettings } from "../../hooks/useHome";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { printingApi } from "../../services/printing";
import { useDeskFailureText } from "../desk/useDeskFailureText";

/** Three decimals are refused: "1.000" may mean one or a thousand. */
const centsIn = (typed: string) =>
  /^\d*([.,]\d{1,2})?$/.test(typed) ? Math.round(Number(typed.replace(",", ".")) * 100) : NaN;

const amountSchema = z.object({
  cents: z
    .string()
    .trim()
    .transform(centsIn)
    .refine((cents) => cents > 0 && cents <= MAX_TOP_UP_CENTS),
});

/** A patron's print balance, for staff. The query that supplies `patron` must reload with Home. */
export function TopUp({ patron }: { patron: User }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { currency } = useSettings();
  const textOf = useDeskFailureText();
  const form = useSchemaForm(amountSchema, { cents: "" });
  const change = useAction(printingApi.endpoints.topUp, {
    inline: true,
    onSuccess({ printBalance }) {
      form.reset();
      showToast(t("printing.toppedUp", { amount: money(printBalance) }));
    },
  });
  const submit = (way: "topUp" | "takeOff") =>
    form.handleSubmit(async ({ cents }) => {
      const title = t(`printing.${way}Title`, { amount: money(cents), name: nameOf(patron) });
      const body = { cents: way === "topUp" ? cents : -cents };
      if (await confirm({ title, confirmLabel: t(`printing.${way}`) }))
        await change.run({ params: { id: patron.id }, body });
    })();
  return (
    <Card>
      <Figure compact value={money(patron.printBalance)} label={t("printing.balance")} />
      <FormText
        form={form}
        name="cents"
        label={t("printing.amount", { currency })}
        invalidText={t("printing.amountInvalid", { min: money(1), max: money(MAX_TOP_UP_CENTS) })}
        inputMode="decimal"
        onSubmitEditing={() => submit("topUp")}
      />
      <ActionMessage action={{ ...change, message: change.failure && textOf(change.failure) }} />
      <ButtonRow>
        <Button
          label={t("printing.topUp")}
          variant="outlined"
          action={change}
          onPress={() => submit("topUp")}
        />
        <Button
          label={t("printing.takeOff")}
          variant="quiet"
          disabled={change.disabled}
          onPress={() => submit("takeOff")}
        />
      </ButtonRow>
    </Card>
  );
}
