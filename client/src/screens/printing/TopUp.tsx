import { MAX_TOP_UP_CENTS, printCalls, type User } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { FormText } from "../../components/forms/FormText";
import { confirm } from "../../components/overlays/confirm";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { Figure } from "../../components/text/Figure";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useSettings } from "../../hooks/useHome";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { printingApi } from "../../services/printing";

/** Three decimals are refused: "1.000" may mean one or a thousand. */
const centsIn = (typed: string) =>
  /^\d*([.,]\d{1,2})?$/.test(typed) ? Math.round(Number(typed.replace(",", ".")) * 100) : NaN;

const amountSchema = z.object({
  cents: z
    .string()
    .trim()
    .transform(centsIn)
    .refine((cents) => printCalls.topUp.body.safeParse({ cents }).success),
});

/** A patron's print balance, for staff. The query that supplies `patron` must reload with Home. */
export function TopUp({ patron }: { patron: User }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { currency } = useSettings();
  const form = useSchemaForm(amountSchema, { cents: "" });
  const topUp = useAction(printingApi.endpoints.topUp, {
    inline: true,
    onSuccess({ printBalance }) {
      form.reset();
      showToast(t("printing.toppedUp", { amount: money(printBalance) }));
    },
  });
  const submit = form.handleSubmit(async (body) => {
    const name = patron.name || patron.email;
    const title = t("printing.topUpTitle", { amount: money(body.cents), name });
    if (await confirm({ title, confirmLabel: t("printing.topUp") })) {
      await topUp.run({ params: { id: patron.id }, body });
    }
  });
  return (
    <Card>
      <Figure compact value={money(patron.printBalance)} label={t("printing.balance")} />
      <FormText
        form={form}
        name="cents"
        label={t("printing.amount", { currency })}
        invalidText={t("printing.amountInvalid", { min: money(1), max: money(MAX_TOP_UP_CENTS) })}
        inputMode="decimal"
        onSubmitEditing={() => submit()}
      />
      <ActionMessage action={topUp} />
      <Button label={t("printing.topUp")} variant="outlined" action={topUp} onPress={submit} />
    </Card>
  );
}
