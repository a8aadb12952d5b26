import { MAX_PRINT_BYTES, PRINTABLE_TYPES } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ActionMessage } from "../../components/status/ActionMessage";
import { Message } from "../../components/status/Message";
import { AppText } from "../../components/text/AppText";
import { pickFile } from "../../device/filePicker";
import { useAction } from "../../hooks/useAction";
import { printingApi } from "../../services/printing";
import { PrintOptions, type CountedFile } from "./PrintOptions";

const limit = MAX_PRINT_BYTES / 2 ** 20;

const IMAGE_NAME = /\.(jpe?g|png)$/i;

/** The server counts a PDF's pages first, so that the cost shown is the cost charged. */
export function PrintForm() {
  const { t } = useTranslation();
  const [counted, setCounted] = useState<CountedFile>();
  const [problem, setProblem] = useState<"printing.tooLarge" | "forms.pickFailed">();
  const count = useAction(printingApi.endpoints.countPages, {
    inline: true,
    onSuccess: ({ pages }, { file }) => setCounted({ file, pages }),
  });

  async function choose() {
    const file = await pickFile(PRINTABLE_TYPES).catch(() => setProblem("forms.pickFailed"));
    if (!file) return;
    const tooLarge = (file.size ?? 0) > MAX_PRINT_BYTES;
    count.reset();
    setCounted(undefined);
    setProblem(tooLarge ? "printing.tooLarge" : undefined);
    if (tooLarge) return;
    if (IMAGE_NAME.test(file.name)) setCounted({ file, pages: 1 });
    else await count.run({ file });
  }

  return (
    <>
      {counted && (
        <PrintOptions
          {...counted}
          onSent={() => setCounted(undefined)}
          // A PDF that is named like an image has more pages than was assumed.
          onPriceChanged={() => count.run({ file: counted.file })}
        />
      )}
      {problem && <Message tone="bad" text={t(problem, { limit })} />}
      <ActionMessage action={count} />
      <Button
        label={t(counted ? "printing.chooseAnother" : "printing.choose")}
        icon="upload-file"
        variant={counted ? "outlined" : "filled"}
        action={count}
        onPress={choose}
      />
      <AppText variant="small" tone="muted" className="-mt-2 text-center">
        {t("printing.fileHint", { limit })}
      </AppText>
    </>
  );
}
