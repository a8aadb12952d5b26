import { useWindowDimensions } from "react-native";

/** Whether there is room for two columns, as on a desk monitor. */
export const useWide = (): boolean => useWindowDimensions().width >= 900;
