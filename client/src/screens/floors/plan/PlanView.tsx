import type { Floor, Pin } from "@library-patron/contract";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { IconButton } from "../../../components/buttons/IconButton";
import { Message } from "../../../components/status/Message";
import { RefreshBar } from "../../../components/status/RefreshBar";
import { PinMarker } from "./PinMarker";
import { usePlanImage } from "./usePlanImage";
import {
  MAX_ZOOM,
  nearestWithin,
  project,
  wholeOf,
  type Point,
  type Projection,
  type Viewport,
} from "./viewport";

interface Props {
  /** Give the view a `key` of the floor's id, so that each floor starts whole. */
  floor: Floor;
  chosenId?: string;
  /** A tap's place in the plan's pixels, and the pin within a thumb's reach of it. */
  onTap: (point: Point, pin: Pin | undefined) => void;
}

const THUMB_REACH = 24;
const ZOOM_STEP = 1.7;
/** Labels appear once the plan is drawn this wide, and they have room. */
const LABELLED_FROM_WIDTH = 900;

/** A plan with its pins, to be pinched, dragged and tapped. Lists offer the same to screen readers. */
export function PlanView({ floor, chosenId, onTap }: Props) {
  const { t } = useTranslation();
  const image = usePlanImage(floor.planImageUrl);
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [viewport, setViewport] = useState(wholeOf(floor));
  const view = project(viewport, floor, frame);
  const move = (next: (current: Projection) => Viewport) =>
    setViewport((current) => next(project(current, floor, frame)));

  const { x, y } = floor.pins.find((pin) => pin.id === chosenId) ?? {};
  useEffect(() => {
    if (x !== undefined && y !== undefined) setViewport(({ zoom }) => ({ zoom, centre: { x, y } }));
  }, [x, y]);

  const zoomed = view.zoom > 1;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart((touch) => {
      const point = view.pixelAt(touch);
      onTap(point, nearestWithin(floor.pins, point, THUMB_REACH / view.scale));
    });
  // While the whole plan shows, a drag belongs to the page.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(zoomed)
    .minDistance(6)
    .onChange(({ changeX, changeY }) => move((now) => now.dragged({ x: changeX, y: changeY })));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      move((now) => now.zoomed(scaleChange, { x: focalX, y: focalY })),
    );

  return (
    <View className="gap-1">
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(pinch, drag), tap)}
        touchAction={zoomed ? "none" : "pan-y"}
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
          <View style={{ position: "absolute", pointerEvents: "none", ...view.sheet }}>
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
                labelled={view.sheet.width >= LABELLED_FROM_WIDTH}
              />
            ))}
          </View>
        </View>
      </GestureDetector>
      <RefreshBar active={image.loading} />
      <View className="-mb-2 flex-row justify-end">
        <IconButton
          icon="zoom-out"
          label={t("floors.zoomOut")}
          disabled={!zoomed}
          onPress={() => move((now) => now.zoomed(1 / ZOOM_STEP))}
        />
        <IconButton
          icon="zoom-in"
          label={t("floors.zoomIn")}
          disabled={view.zoom >= MAX_ZOOM}
          onPress={() => setViewport({ ...viewport, zoom: view.zoom * ZOOM_STEP })}
        />
        <IconButton
          icon="fit-screen"
          label={t("floors.fit")}
          disabled={!zoomed}
          onPress={() => setViewport({ ...viewport, zoom: 1 })}
        />
      </View>
      {image.failed && (
        <Message tone="caution" text={t("floors.planFailed")} onRetry={image.retry} />
      )}
    </View>
  );
}
