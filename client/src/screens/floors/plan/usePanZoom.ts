import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { scheduleOnRN, useAnimatedStyle, useSharedValue } from "./motion";
import { project, wholeOf, type Point, type Size } from "./viewport";

/** Moves a plan in its frame, by gestures and by `zoomTo`. A new `focus` is brought into view. */
export function usePanZoom({ width, height }: Size, frame: Size, { x, y }: Partial<Point> = {}) {
  // A worklet copies all that it mentions to the UI thread, so it is not given a floor's pins.
  const plan = { width, height };
  const viewport = useSharedValue(wholeOf(plan));
  // React learns of a pinch only when it ends.
  const [zoom, setZoom] = useState(1);

  useEffect(() => {
    if (x !== undefined && y !== undefined) viewport.set({ ...viewport.get(), centre: { x, y } });
  }, [viewport, x, y]);

  const current = () => {
    "worklet";
    return project(viewport.get(), plan, frame);
  };
  const sheetStyle = useAnimatedStyle(() => {
    "worklet";
    return project(viewport.get(), plan, frame).sheet;
  });

  // While the whole plan shows, a drag belongs to the page.
  const drag = Gesture.Pan()
    .withTestId("plan-drag")
    .enabled(zoom > 1)
    .minDistance(6)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      viewport.set(current().dragged({ x: changeX, y: changeY }));
    });
  const pinch = Gesture.Pinch()
    .withTestId("plan-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      viewport.set(current().zoomed(scaleChange, { x: focalX, y: focalY }));
    })
    .onEnd(() => {
      "worklet";
      scheduleOnRN(setZoom, viewport.get().zoom);
    });

  function zoomTo(wanted: number) {
    const { centre } = viewport.get();
    const next = project({ zoom: wanted, centre }, plan, frame).zoom;
    viewport.set({ zoom: next, centre });
    setZoom(next);
  }

  return { gesture: Gesture.Simultaneous(pinch, drag), sheetStyle, zoom, zoomTo, current };
}
