import { useWindowDimensions } from "react-native";
import { useTextScale } from "../device/textScale";

/** Whether large text needs the whole width, so that decoration should go and columns stack. */
export const useCramped = (): boolean => useWindowDimensions().width / useTextScale() < 280;
