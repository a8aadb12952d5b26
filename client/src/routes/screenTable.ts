import type { ComponentType } from "react";
import type { ColumnWidth } from "../components/frames/column";
import type { IconName } from "../components/icons/Icon";
import type { TextKey } from "../translations/i18n";

export interface ScreenEntry {
  /** It reads its parameters with `useParams`. */
  component: ComponentType;
  title: TextKey;
  /** Its address in the web build, such as `items/:id`. Parameters are strings. */
  path: string;
  /** The width of its content, so that the header lines up with it. */
  width?: ColumnWidth;
  /** It exists for staff only. */
  staff?: boolean;
  /** It has a row with this icon on the Staff tab. */
  staffRow?: IconName;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;
