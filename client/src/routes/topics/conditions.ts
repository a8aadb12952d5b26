import { EditAreaScreen } from "../../screens/conditions/EditAreaScreen";
import { AreaScreen } from "../../screens/conditions/AreaScreen";
import { ConditionsScreen } from "../../screens/conditions/ConditionsScreen";
import { ManageAreasScreen } from "../../screens/conditions/ManageAreasScreen";
import type { ScreenTable } from "../screenTable";

export type ConditionParams = {
  Conditions: undefined;
  Area: { id: string };
  ManageAreas: undefined;
  EditArea: { id?: string } | undefined;
};

export const conditionScreens: ScreenTable<ConditionParams> = {
  Conditions: { component: ConditionsScreen, title: "more.rows.Conditions", path: "conditions" },
  Area: { component: AreaScreen, title: "conditions.area", path: "conditions/:id" },
  ManageAreas: {
    component: ManageAreasScreen,
    title: "conditions.areas",
    path: "staff/areas",
    staffRow: "sensors",
  },
  EditArea: {
    component: EditAreaScreen,
    title: "conditions.area",
    path: "staff/area",
    staff: true,
  },
};
