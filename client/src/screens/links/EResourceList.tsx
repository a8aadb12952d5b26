import type { EResource } from "@library-patron/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/cards/ListCard";
import { SearchField } from "../../components/fields/SearchField";
import { QueryList } from "../../components/frames/QueryList";
import { AppText } from "../../components/text/AppText";
import { linksApi } from "../../services/links";
import { matching } from "./matching";

interface Props {
  onPress: (resource: EResource) => void;
  header?: ReactNode;
}

export function EResourceList({ onPress, header }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const why = typed.trim() ? "noMatch" : "noneYet";
  return (
    <QueryList
      query={linksApi.useEResourcesQuery()}
      rowsOf={({ results }) => matching(results, typed)}
      keyOf={({ id }) => id}
      pinned={
        <SearchField
          label={t("links.search")}
          placeholder={t("links.searchHint")}
          value={typed}
          onChangeText={setTyped}
        />
      }
      header={header}
      renderRow={(resource) => (
        <ListCard
          title={resource.name}
          chips={resource.subjects.map((label) => ({ label }))}
          onPress={() => onPress(resource)}
        >
          {resource.description !== "" && <AppText variant="small">{resource.description}</AppText>}
        </ListCard>
      )}
      empty={{ icon: "public", title: t(`links.${why}`), text: t(`links.${why}Text`) }}
    />
  );
}
