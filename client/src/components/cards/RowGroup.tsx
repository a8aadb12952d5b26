import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { SurfaceContext } from "../../theme/surface";
import { Row, type RowProps } from "./Row";
import { Section } from "./Section";

interface Props {
  title?: string;
  rows?: (RowProps | false | null | undefined)[];
  /** Rows of other kinds, such as `SwitchRow`, after `rows`. */
  children?: ReactNode;
}

/** A title over one card of divided rows. It draws nothing when it has no rows. */
export function RowGroup({ title, rows = [], children }: Props) {
  const all = [
    ...rows.filter((row) => !!row).map((row) => <Row {...row} />),
    ...Children.toArray(children),
  ];
  if (all.length === 0) return null;
  return (
    <Section title={title}>
      <SurfaceContext value="card">
        <View className="overflow-hidden rounded-lg bg-card">
          {all.map((row, index) => (
            <View key={index} className={index > 0 ? "border-t border-page" : ""}>
              {row}
            </View>
          ))}
        </View>
      </SurfaceContext>
    </Section>
  );
}
