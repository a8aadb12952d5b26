import { BAND_TONES, bandOf, shownValue, type Measure } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";

const UNITS: Record<Measure, string> = { aqi: "AQI", noiseDb: "dB", humidityPct: "%", tempC: "°C" };

/** Gives the words, figure and colour of one measured value. */
export function useMeasureText() {
  const { t } = useTranslation();
  const format = useFormat();
  return (measure: Measure, value: number) => {
    const band = bandOf(measure, value);
    return {
      name: t(`conditions.measures.${measure}`),
      figure: format.number(shownValue(measure, value), 1),
      unit: UNITS[measure],
      band: t(`conditions.bands.${band}`),
      tone: BAND_TONES[band],
    };
  };
}
