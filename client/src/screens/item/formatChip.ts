import type { ItemFormat, ItemSummary } from "@library-patron/contract";
import type { TFunction } from "i18next";
import type { IconName } from "../../components/icons/Icon";
import type { ChipProps } from "../../components/status/Chip";
import { joined } from "../../components/text/wording";

const ICONS: Record<ItemFormat, IconName> = {
  book: "menu-book",
  ebook: "tablet-android",
  journal: "article",
  media: "album",
};

export const formatChip = ({ format, year }: ItemSummary, t: TFunction): ChipProps => ({
  icon: ICONS[format],
  label: joined(t(`item.formats.${format}`), year),
});
