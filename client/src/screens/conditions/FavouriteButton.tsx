import type { User } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { useAction } from "../../hooks/useAction";
import { useAccount } from "../../hooks/useHome";
import { conditionsApi } from "../../services/conditions";
import { updateHome } from "../../services/home";
import { useAppDispatch } from "../../store/hooks";

export function FavouriteButton({ areaId }: { areaId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const favourite = useAccount().favouriteAreaIds.includes(areaId);
  const onSuccess = (user: User) => dispatch(updateHome((home) => void (home.user = user)));
  const add = useAction(conditionsApi.endpoints.addFavouriteArea, { onSuccess });
  const remove = useAction(conditionsApi.endpoints.removeFavouriteArea, { onSuccess });
  const action = favourite ? remove : add;
  return (
    <Button
      label={t(favourite ? "conditions.removeFavourite" : "conditions.addFavourite")}
      icon={favourite ? "star" : "star-border"}
      variant={favourite ? "outlined" : "filled"}
      action={action}
      onPress={() => action.run({ params: { id: areaId } })}
    />
  );
}
