import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { AppText } from "../../components/text/AppText";

interface Props {
  value: string;
  help: string;
  onDone: () => void;
}

/** A code or token that the server shows only once, as the content of a modal. */
export function Secret({ value, help, onDone }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <AppText selectable variant="subheading" testID="secret" className="text-center">
          {value}
        </AppText>
      </Card>
      <AppText>{help}</AppText>
      <Button label={t("common.done")} onPress={onDone} />
    </>
  );
}
