import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Section } from "../../components/cards/Section";
import { Screen } from "../../components/frames/Screen";
import { Fact } from "../../components/text/Fact";
import { useOpenLink } from "../../hooks/useOpenLink";
import { useParams } from "../../routes/navigation";
import { loansApi } from "../../services/loans";
import { formatChip } from "./formatChip";
import { Holdings } from "./Holdings";
import { TitleHeading } from "./TitleHeading";

export function ItemScreen() {
  const { t } = useTranslation();
  const { id } = useParams<"Item">();
  const openLink = useOpenLink();
  return (
    <Screen query={loansApi.useItemQuery({ params: { id } })}>
      {(item) => {
        const { title, onlineUrl, isbn, subjects } = item;
        return (
          <>
            <TitleHeading
              of={{ ...item, itemId: item.id }}
              originalTitle={item.originalTitle}
              chips={[formatChip(item, t)]}
            />
            {onlineUrl ? (
              <Button
                icon="open-in-new"
                label={t("item.openOnline")}
                onPress={() => openLink(onlineUrl, title)}
              />
            ) : null}
            <Holdings key={item.id} item={item} />
            {(isbn || subjects.length > 0) && (
              <Section title={t("item.details")}>
                <Card>
                  <Fact label={t("item.isbn")} value={isbn} />
                  <Fact label={t("item.subjects")} value={subjects.join(" · ")} />
                </Card>
              </Section>
            )}
          </>
        );
      }}
    </Screen>
  );
}
