import { areaCalls } from "@library-patron/contract";
import { api } from "./api";
import { act, read } from "./endpoints";

export const conditionsApi = api.enhanceEndpoints({ addTagTypes: ["Areas"] }).injectEndpoints({
  endpoints: (build) => ({
    areas: read(build, areaCalls.list, ["Areas"]),
    area: read(build, areaCalls.read, ["Areas"]),
    createArea: act(build, areaCalls.create, ["Areas"]),
    replaceArea: act(build, areaCalls.replace, ["Areas"]),
    removeArea: act(build, areaCalls.remove, ["Areas"]),
    addFavouriteArea: act(build, areaCalls.addFavourite),
    removeFavouriteArea: act(build, areaCalls.removeFavourite),
  }),
});
