import type { Landmark, Pin, PinKind, Spot } from "@library-patron/contract";
import type { TFunction } from "i18next";
import type { RowProps } from "../../components/cards/Row";
import type { IconName } from "../../components/icons/Icon";
import { joined } from "../../components/text/wording";
import type { ColourName } from "../../theme/palette";

type Kinded = Pick<Pin, "kind" | "landmark">;

const ICONS: Record<PinKind | Landmark, IconName> = {
  room: "meeting-room",
  pc: "computer",
  shelf: "menu-book",
  service: "place",
  entrance: "login",
  help_desk: "help-outline",
  stairs: "stairs",
  lift: "elevator",
};

export const PIN_COLOURS: Record<PinKind, ColourName> = {
  room: "booked",
  pc: "ink-muted",
  shelf: "outline",
  service: "caution",
  entrance: "good",
};

export const iconOf = ({ kind, landmark }: Kinded): IconName => ICONS[landmark ?? kind];

export const kindText = ({ kind, landmark }: Kinded, t: TFunction): string =>
  landmark ? t(`floors.landmarks.${landmark}`) : t(`floors.kinds.${kind}`);

export const spotText = ({ pin, floor }: Spot, t: TFunction): string =>
  joined(kindText(pin, t), floor.name);

export const pinRow = (pin: Pin, onPress: () => void): RowProps => ({
  label: pin.label,
  icon: iconOf(pin),
  onPress,
});

const labelOrder = new Intl.Collator(undefined, { numeric: true });

export const byLabel = (pins: Pin[]): Pin[] =>
  [...pins].sort((a, b) => labelOrder.compare(a.label, b.label));
