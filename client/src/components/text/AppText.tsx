import { use } from "react";
import { Text, type TextProps } from "react-native";
import { scaledType } from "../../device/textScale";
import { SurfaceContext } from "../../theme/surface";
import { TYPE, type TypeVariant } from "../../theme/type";

// Spelled out, because Tailwind makes only the classes that it finds in the source.
const SIZES: Record<TypeVariant, string> = {
  caption: "text-caption",
  small: "text-small",
  body: "text-body",
  label: "text-label",
  title: "text-title",
  subheading: "text-subheading",
  heading: "text-heading",
  figure: "text-figure",
};

const TONES = {
  ink: "text-ink",
  muted: "text-ink-muted",
  accent: "text-accent",
  page: "text-page",
  "on-accent": "text-on-accent",
  "on-chip": "text-on-chip",
};

type TextTone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: TextTone;
  /** From `label` upwards, text is bold already. */
  bold?: boolean;
  /** Makes it a heading for screen readers. A screen's header is level 1. */
  level?: 1 | 2 | 3;
}

export function AppText({
  variant = "body",
  tone = "ink",
  bold = TYPE[variant].size > TYPE.body.size,
  level,
  className = "",
  maxFontSizeMultiplier,
  style,
  ...rest
}: Props) {
  const onCard = use(SurfaceContext) === "card";
  const colour = TONES[onCard && tone === "accent" ? "ink" : tone];
  const maxScale = maxFontSizeMultiplier ?? TYPE[variant].maxScale;
  const scaled = scaledType(variant, maxScale);
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={scaled ? [scaled, style] : style}
      className={`${SIZES[variant]} ${colour} ${bold ? "font-strong" : "font-regular"} ${className}`}
      {...(level && { role: "heading", "aria-level": level })}
      {...rest}
    />
  );
}
