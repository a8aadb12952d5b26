import { MEASURES, type Measure } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { Card } from "../../components/cards/Card";
import { Section } from "../../components/cards/Section";
import { Strip } from "../../components/fields/Strip";
import { Screen } from "../../components/frames/Screen";
import { AppText } from "../../components/text/AppText";
import { useAppNavigation, useParams } from "../../routes/navigation";
import { conditionsApi } from "../../services/conditions";
import { AreaCard } from "./AreaCard";
import { DayGraph } from "./DayGraph";
import { FavouriteButton } from "./FavouriteButton";
import { WHILE_WATCHED } from "./polling";

export function AreaScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = conditionsApi.useAreaQuery({ params: useParams<"Area">() }, WHILE_WATCHED);
  const [measure, setMeasure] = useState<Measure>("noiseDb");
  const options = MEASURES.map((value) => ({ value, label: t(`conditions.measures.${value}`) }));
  return (
    <Screen query={query}>
      {({ history, ...area }) => (
        <>
          <AreaCard area={area} />
          <Section title={t("conditions.lastDay")}>
            {history.length === 0 ? (
              <AppText tone="muted">{t("conditions.noHistory")}</AppText>
            ) : (
              <>
                <Strip
                  label={t("conditions.lastDay")}
                  options={options}
                  value={measure}
                  onChange={setMeasure}
                />
                <Card>
                  <DayGraph history={history} measure={measure} />
                </Card>
              </>
            )}
          </Section>
          <ButtonRow>
            <FavouriteButton areaId={area.id} />
            {area.pinId !== null && (
              <Button
                label={t("conditions.showOnPlan")}
                icon="map"
                variant="outlined"
                onPress={() => navigation.navigate("FloorPlan", { pinId: area.pinId ?? undefined })}
              />
            )}
          </ButtonRow>
        </>
      )}
    </Screen>
  );
}
