/** The colours that carry a meaning, each with the ink that is readable on it. */
export const TONES = {
  good: { fill: "bg-good", ink: "on-chip", icon: "check-circle" },
  caution: { fill: "bg-caution", ink: "on-chip", icon: "warning" },
  bad: { fill: "bg-bad", ink: "on-chip", icon: "error" },
  booked: { fill: "bg-booked", ink: "on-chip", icon: "event" },
  neutral: { fill: "border border-outline bg-page", ink: "ink", icon: "info" },
} as const;

export type Tone = keyof typeof TONES;
