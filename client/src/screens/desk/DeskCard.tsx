import type { PatronBrief } from "@library-patron/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Chip, type ChipProps } from "../../components/status/Chip";
import { AppText } from "../../components/text/AppText";
import { joined, nameOf } from "../../components/text/wording";
import { useTextScale } from "../../device/textScale";
import { useAppNavigation } from "../../routes/navigation";
import { RecordLink } from "./RecordLink";

interface Props {
  title: string;
  barcode: string;
  /** Follows the barcode: a volume or a shelf mark. */
  detail?: string | null;
  patron?: PatronBrief;
  chips?: (ChipProps | false | null | undefined)[];
  note?: string | null;
  actions?: ReactNode;
  /** Messages, across the whole card. */
  children?: ReactNode;
}

const CELL_WIDTH = 192;

/** A copy in one of the desk's lists. Its cells line up like a table's where there is room. */
export function DeskCard({ title, barcode, detail, patron, note, actions, ...rest }: Props) {
  const navigation = useAppNavigation();
  const cell = { flexBasis: CELL_WIDTH * useTextScale(), flexGrow: 1, flexShrink: 1 };
  const chips = rest.chips?.filter((chip) => !!chip) ?? [];
  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2">
        <View style={cell}>
          <RecordLink
            icon="menu-book"
            label={title}
            detail={joined(barcode, detail)}
            onPress={() => navigation.navigate("Copy", { barcode })}
          />
        </View>
        {patron && (
          <View style={cell}>
            <RecordLink
              icon="person"
              label={nameOf(patron)}
              detail={patron.email}
              onPress={() => navigation.navigate("Patron", { id: patron.id })}
            />
          </View>
        )}
        <View className="gap-1" style={cell}>
          <View className="flex-row flex-wrap gap-2">
            {chips.map((chip) => (
              <Chip key={chip.label} {...chip} />
            ))}
          </View>
          {note ? <AppText variant="small">{note}</AppText> : null}
        </View>
        {actions ? (
          <View className="min-w-52 max-w-full flex-row flex-wrap gap-2">{actions}</View>
        ) : null}
      </View>
      {rest.children}
    </Card>
  );
}
