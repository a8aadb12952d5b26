import {
  ITEM_FORMATS,
  type ItemRequest,
  type QueuedRequest,
  type RequestStatus,
} from "@library-patron/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "../../components/cards/ListCard";
import type { Tone } from "../../components/status/tones";
import { Fact } from "../../components/text/Fact";
import { joined, nameAndEmail } from "../../components/text/wording";
import { useFormat } from "../../hooks/useFormat";

const STATUS_TONES: Record<RequestStatus, Tone> = {
  submitted: "caution",
  approved: "good",
  rejected: "bad",
  fulfilled: "good",
};

interface Props {
  request: ItemRequest | QueuedRequest;
  footer?: ReactNode;
}

export function RequestCard({ request, footer }: Props) {
  const { t } = useTranslation();
  const { day } = useFormat();
  const { status, neededBy } = request;
  const format = ITEM_FORMATS.find((known) => known === request.format);
  return (
    <ListCard
      title={request.title}
      subtitle={request.author}
      chips={[
        { label: t(`requests.status.${status}`), tone: STATUS_TONES[status] },
        { label: joined(t(`requests.kind.${request.kind}`), day(request.createdAt)) },
      ]}
      footer={footer}
    >
      <View className="gap-2 py-1">
        {"patron" in request && (
          <Fact label={t("requests.from")} value={nameAndEmail(request.patron)} />
        )}
        <Fact label={t("requests.isbn")} value={request.isbn} />
        <Fact label={t("requests.neededBy")} value={neededBy && day(neededBy)} />
        <Fact
          label={t("requests.format")}
          value={format ? t(`item.formats.${format}`) : request.format}
        />
        <Fact label={t("requests.reason")} value={request.reason} />
        <Fact label={t("requests.notes")} value={request.notes} />
        <Fact label={t("requests.staffNote")} value={request.staffNote} />
      </View>
    </ListCard>
  );
}
