import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useState } from "react";
import { Platform, RefreshControl } from "react-native";
import { useLatest } from "../../hooks/useLatest";
import { useColours } from "../../theme/useColours";
import type { Query } from "./query";

/** Reloads a query when its screen comes back into view, and returns its pull-to-refresh control. */
export function useReloading(query: Query<unknown> | undefined) {
  const navigation = use(NavigationContext);
  const { accent } = useColours();
  const [pulled, setPulled] = useState(false);
  const reload = useLatest(async () =>
    query && !query.isUninitialized ? query.refetch() : undefined,
  );

  useEffect(() => {
    let away = false;
    const stops = [
      navigation?.addListener("blur", () => (away = true)),
      navigation?.addListener("focus", () => away && void reload.current()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation, reload]);

  if (!query || Platform.OS === "web") return undefined;
  const pull = () => {
    setPulled(true);
    void reload.current().finally(() => setPulled(false));
  };
  return (
    <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={accent} colors={[accent]} />
  );
}
