import type { NoticeKind } from "@library-patron/contract";
import type { IconName } from "../../components/icons/Icon";
import type { Tone } from "../../components/status/tones";
import type { TopicParams } from "../../routes/screens";

/** A notice's tone and icon, and the screen that shows its subject. */
export const NOTICE_LOOKS = {
  ready_to_collect: { tone: "good", icon: "inventory-2", screen: "Reservation" },
  pickup_expired: { tone: "bad", icon: "timer-off", screen: "Reservation" },
  due_soon: { tone: "caution", icon: "schedule", screen: "Loan" },
  overdue: { tone: "bad", icon: "error", screen: "Loan" },
  return_confirmed: { tone: "good", icon: "assignment-turned-in", screen: "Loan" },
  booking_cancelled: { tone: "bad", icon: "no-meeting-room", screen: "Booking" },
  consultation_cancelled: { tone: "bad", icon: "person-off", screen: "Consultations" },
  event_cancelled: { tone: "bad", icon: "event-busy", screen: "Event" },
  event_changed: { tone: "caution", icon: "edit-calendar", screen: "Event" },
  event_seat: { tone: "good", icon: "event-seat", screen: "Event" },
  request_decided: { tone: "booked", icon: "rule", screen: "Requests" },
  message_replied: { tone: "booked", icon: "forum", screen: "Contact" },
} as const satisfies Record<NoticeKind, { tone: Tone; icon: IconName; screen: keyof TopicParams }>;
