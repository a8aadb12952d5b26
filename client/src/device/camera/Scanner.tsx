import { useIsFocused } from "@react-navigation/native";
import { CameraView, type BarcodeSettings } from "expo-camera";
import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Platform, StyleSheet, View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { AppText } from "../../components/text/AppText";
import { useLatest } from "../../hooks/useLatest";
import { PermissionAdvice } from "../PermissionAdvice";
import { createLatch } from "./latch";
import { useCamera } from "./useCamera";

const READS: Record<"label" | "isbn", BarcodeSettings> = {
  label: {
    barcodeTypes: ["code128", "code39", "code93", "codabar", "itf14", "ean13", "ean8", "upc_a"],
  },
  isbn: { barcodeTypes: ["ean13"] },
};

export interface ScannerProps {
  /** Called once for each time that a barcode is held up. */
  onScan: (barcode: string) => void;
  /** The picture goes on, but nothing is reported. */
  paused?: boolean;
  /** What to point the camera at. */
  hint?: string;
  reads?: keyof typeof READS;
}

/** A viewfinder that reads barcodes. It asks for the camera itself, and explains a refusal. */
export function Scanner({ onScan, paused = false, hint, reads = "label" }: ScannerProps) {
  const { t } = useTranslation();
  const camera = useCamera();
  const focused = useIsFocused();
  const [shouldReport] = useState(createLatch);
  const [torch, setTorch] = useState(false);
  // The web's scanner keeps the callback of its first render.
  const latest = useLatest({ onScan, paused });

  function read({ data }: { data: string }) {
    if (!shouldReport(data, Date.now(), !latest.current.paused)) return;
    selectionAsync().catch(() => undefined);
    latest.current.onScan(data);
  }

  if (camera.state === "denied" || camera.state === "failed") {
    return (
      <PermissionAdvice
        icon="no-photography"
        title={t("scanner.unavailable")}
        text={t(`scanner.${camera.state}`)}
        inSettings={camera.state === "denied"}
        onRetry={camera.ask}
      />
    );
  }
  return (
    <View
      role="group"
      aria-label={t("scanner.viewfinder")}
      className="overflow-hidden rounded-xl bg-black"
    >
      {camera.state === "ready" && focused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={READS[reads]}
          onBarcodeScanned={read}
          onMountError={camera.fail}
        />
      )}
      <View
        className={`h-48 items-center justify-center ${paused ? "bg-black/60" : "bg-black/20"}`}
      >
        <View className="h-32 w-4/5 max-w-sm justify-center rounded-xl border-2 border-white px-3">
          {camera.state === "starting" ? (
            <ActivityIndicator aria-label={t("common.loading")} color="white" />
          ) : (
            <View className={`h-0.5 ${paused ? "bg-transparent" : "bg-accent"}`} />
          )}
        </View>
      </View>
      <View className="min-h-12 flex-row items-center bg-black/75 pl-3">
        <AppText variant="small" tone="on-chip" className="flex-1 py-2 pr-3 text-center">
          {hint ?? t("scanner.hint")}
        </AppText>
        {Platform.OS !== "web" && (
          <IconButton
            icon={torch ? "flashlight-off" : "flashlight-on"}
            label={t(torch ? "scanner.torchOff" : "scanner.torchOn")}
            colour="on-chip"
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
    </View>
  );
}
