import { use } from "react";
import { Text, type TextProps } from "react-native";
import { SurfaceContext } from "../../theme/surface";
import { MAX_TEXT_SCALE } from "../../theme/type";

const SIZES = {
  small: "text-sm",
  body: "text-base",
  label: "text-lg leading-6",
  title: "text-xl",
  subheading: "text-2xl",
  heading: "text-4xl leading-[44px]",
  figure: "text-5xl leading-[56px]",
};

const TONES = {
  ink: "text-ink",
  muted: "text-ink-muted",
  accent: "text-accent",
  page: "text-page",
  "on-accent": "text-on-accent",
  "on-chip": "text-on-chip",
};

export type TextTone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof SIZES;
  tone?: TextTone;
  /** From `label` upwards, text is bold already. */
  bold?: boolean;
  /** Makes it a heading for screen readers. A screen's header is level 1. */
  level?: 1 | 2 | 3;
}

export function AppText({
  variant = "body",
  tone = "ink",
  bold = variant !== "small" && variant !== "body",
  level,
  className = "",
  ...rest
}: Props) {
  const onCard = use(SurfaceContext) === "card";
  const colour = TONES[onCard && tone === "accent" ? "ink" : tone];
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={`${SIZES[variant]} ${colour} ${bold ? "font-strong" : "font-regular"} ${className}`}
      {...(level && { role: "heading", "aria-level": level })}
      {...rest}
    />
  );
}
