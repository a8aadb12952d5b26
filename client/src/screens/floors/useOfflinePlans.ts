import { useEffect } from "react";
import { floorsApi } from "../../services/floors";
import { keepPlanImages } from "../../services/planImages";

/** Keeps every floor and its plan on the phone, before anyone looks for one in the basement. */
export function useOfflinePlans(): void {
  const { data, fulfilledTimeStamp } = floorsApi.useFloorsQuery();
  useEffect(() => {
    if (data) void keepPlanImages(data.results.flatMap((floor) => floor.planImageUrl ?? []));
  }, [data, fulfilledTimeStamp]);
}
