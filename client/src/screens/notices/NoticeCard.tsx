import type { Notice } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "../../components/cards/ListCard";
import { Icon } from "../../components/icons/Icon";
import { TONES } from "../../components/status/tones";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";
import { NOTICE_LOOKS } from "./noticeLooks";

export function NoticeCard({ notice, onPress }: { notice: Notice; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, title, at, createdAt, read } = notice;
  const { tone, icon } = NOTICE_LOOKS[kind];
  const { fill, ink } = TONES[read ? "neutral" : tone];
  return (
    <ListCard
      title={t(`notices.kinds.${kind}`)}
      chips={[!read && { label: t("notices.new"), tone }]}
      onPress={onPress}
      leading={
        <View className={`h-10 w-10 items-center justify-center self-start rounded-full ${fill}`}>
          <Icon name={icon} size={22} colour={ink} />
        </View>
      }
    >
      <AppText numberOfLines={3}>{title}</AppText>
      {at && (
        <AppText variant="small" bold>
          {t(`notices.times.${kind}`, { time: format.dateTime(at) })}
        </AppText>
      )}
      {at !== createdAt && (
        <AppText variant="small" tone="muted">
          {t("notices.received", { time: format.dateTime(createdAt) })}
        </AppText>
      )}
    </ListCard>
  );
}
