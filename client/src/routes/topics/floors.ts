import { FloorEditorScreen } from "../../screens/floors/editor/FloorEditorScreen";
import { PinEditorScreen } from "../../screens/floors/editor/PinEditorScreen";
import { StaffFloorsScreen } from "../../screens/floors/editor/StaffFloorsScreen";
import { FloorPlanScreen } from "../../screens/floors/FloorPlanScreen";
import type { ScreenTable } from "../screenTable";

export type FloorParams = {
  FloorPlan: { pinId?: string } | undefined;
  StaffFloors: undefined;
  FloorEditor: { id?: string } | undefined;
  PinEditor: { floorId: string; id?: string };
};

export const floorScreens: ScreenTable<FloorParams> = {
  FloorPlan: { component: FloorPlanScreen, title: "more.rows.FloorPlan", path: "floor-plans" },
  StaffFloors: {
    component: StaffFloorsScreen,
    title: "floors.floorsAndPins",
    path: "staff/floors",
    staffRow: "layers",
  },
  FloorEditor: {
    component: FloorEditorScreen,
    title: "floors.floor",
    path: "staff/floor",
    staff: true,
  },
  PinEditor: {
    component: PinEditorScreen,
    title: "floors.pin",
    path: "staff/floors/:floorId/pin",
    staff: true,
  },
};
