import type { Floor, Pin } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Message } from "../../../components/status/Message";
import { RefreshBar } from "../../../components/status/RefreshBar";
import { AnimatedView } from "./motion";
import { PinMarker } from "./PinMarker";
import { usePanZoom } from "./usePanZoom";
import { usePlanImage } from "./usePlanImage";
import { nearestWithin, project, wholeOf, type Point } from "./viewport";
import { ZoomButtons } from "./ZoomButtons";

interface Props {
  /** Give the view a `key` of the floor's id, so that each floor starts whole. */
  floor: Floor;
  chosenId?: string;
  /** A tap's place in the plan's pixels, and the pin within a thumb's reach of it. */
  onTap: (point: Point, pin: Pin | undefined) => void;
}

const THUMB_REACH = 24;
/** Labels appear once the plan is drawn this wide, and they have room. */
const LABELLED_FROM_WIDTH = 900;

/** A plan with its pins, to be pinched, dragged and tapped. Lists offer the same to screen readers. */
export function PlanView({ floor, chosenId, onTap }: Props) {
  const { t } = useTranslation();
  const image = usePlanImage(floor.planImageUrl);
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const chosen = floor.pins.find((pin) => pin.id === chosenId);
  const { gesture, sheetStyle, zoom, zoomTo, current } = usePanZoom(floor, frame, chosen);
  const labelled = project(wholeOf(floor), floor, frame).sheet.width * zoom >= LABELLED_FROM_WIDTH;
  const tap = Gesture.Tap()
    .withTestId("plan-tap")
    .runOnJS(true)
    .maxDistance(8)
    .onStart((touch) => {
      const { pixelAt, scale } = current();
      const point = pixelAt(touch);
      onTap(point, nearestWithin(floor.pins, point, THUMB_REACH / scale));
    });

  return (
    <View className="gap-1">
      <GestureDetector
        gesture={Gesture.Race(gesture, tap)}
        touchAction={zoom > 1 ? "none" : "pan-y"}
      >
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t("floors.planOf", { floor: floor.name })}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
          className="w-full overflow-hidden rounded-xl bg-white"
          style={{ aspectRatio: Math.min(1.5, Math.max(0.8, floor.width / floor.height)) }}
        >
          <AnimatedView
            testID="plan-sheet"
            style={[{ position: "absolute", pointerEvents: "none" }, sheetStyle]}
          >
            {image.uri && (
              <Image
                source={{ uri: image.uri }}
                resizeMode="stretch"
                resizeMethod="scale"
                style={{ width: "100%", height: "100%" }}
              />
            )}
            {floor.pins.map((pin) => (
              <PinMarker
                key={pin.id}
                pin={pin}
                plan={floor}
                chosen={pin.id === chosenId}
                labelled={labelled}
              />
            ))}
          </AnimatedView>
        </View>
      </GestureDetector>
      <RefreshBar active={image.loading} />
      <ZoomButtons zoom={zoom} onZoom={zoomTo} />
      {image.failed && (
        <Message tone="caution" text={t("floors.planFailed")} onRetry={image.retry} />
      )}
    </View>
  );
}
