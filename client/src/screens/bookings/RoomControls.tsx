import { AC_RANGE, type Booking, type RoomDevice, type RoomOrder } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RowGroup } from "../../components/cards/RowGroup";
import { Stepper } from "../../components/fields/Stepper";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { ActionMessage } from "../../components/status/ActionMessage";
import { Message } from "../../components/status/Message";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { bookingsApi } from "../../services/bookings";

const USUAL_DEGREES = 21;

/** Each control shows the asked-for value while the room is asked, and then what the room confirmed. */
export function RoomControls({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [confirmed, setConfirmed] = useState<Partial<Booking["devices"]>>({});
  const [asked, setAsked] = useState<RoomOrder>();
  const [silent, setSilent] = useState(false);
  const command = useAction(bookingsApi.endpoints.commandRoom, {
    inline: true,
    onSuccess({ result, device, value }) {
      setSilent(result !== "ok");
      if (result === "ok") setConfirmed((earlier) => ({ ...earlier, [device]: value }));
    },
  });

  async function send(order: RoomOrder) {
    setSilent(false);
    setAsked(order);
    await command.run({ params: { id: booking.id }, body: order });
    setAsked(undefined);
  }
  const valueOf = (device: RoomDevice) =>
    asked?.device === device ? asked.value : (confirmed[device] ?? booking.devices[device]);
  const degrees = Number(valueOf("ac") ?? USUAL_DEGREES);

  return (
    <>
      <RowGroup title={t("bookings.controls")}>
        {(["lights", "screen"] as const).map((device) => (
          <SwitchRow
            key={device}
            label={t(`bookings.${device}`)}
            value={valueOf(device) === "on"}
            disabled={command.disabled}
            onChange={(on) => send({ device, value: on ? "on" : "off" })}
          />
        ))}
        <View className="py-2 pl-4 pr-3">
          <Stepper
            {...AC_RANGE}
            label={t("bookings.ac")}
            value={degrees}
            text={
              valueOf("ac") === null ? t("bookings.acNotSet") : `${format.number(degrees, 1)} °C`
            }
            disabled={command.disabled}
            onChange={(value) => send({ device: "ac", value })}
          />
        </View>
      </RowGroup>
      {silent && <Message tone="bad" text={t("bookings.silent")} />}
      <ActionMessage action={command} />
    </>
  );
}
