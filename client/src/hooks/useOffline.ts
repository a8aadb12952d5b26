import { useAppSelector } from "../store/hooks";

export const useOffline = (): boolean => useAppSelector((state) => state.connection.offline);
