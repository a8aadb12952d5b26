import { AreaEditorScreen } from "../../screens/conditions/AreaEditorScreen";
import { AreaScreen } from "../../screens/conditions/AreaScreen";
import { ConditionsScreen } from "../../screens/conditions/ConditionsScreen";
import { StaffAreasScreen } from "../../screens/conditions/StaffAreasScreen";
import type { ScreenTable } from "../screenTable";

export type ConditionParams = {
  Conditions: undefined;
  Area: { id: string };
  StaffAreas: undefined;
  AreaEditor: { id?: string } | undefined;
};

export const conditionScreens: ScreenTable<ConditionParams> = {
  Conditions: { component: ConditionsScreen, title: "more.rows.Conditions", path: "conditions" },
  Area: { component: AreaScreen, title: "conditions.area", path: "conditions/:id" },
  StaffAreas: {
    component: StaffAreasScreen,
    title: "conditions.areas",
    path: "staff/areas",
    staffRow: "sensors",
  },
  AreaEditor: {
    component: AreaEditorScreen,
    title: "conditions.area",
    path: "staff/area",
    staff: true,
  },
};
