import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryStatus } from "@reduxjs/toolkit/query";
import { expo } from "../../app.json";
import { isKeptOffline, type CachedAnswers } from "../services/api";

const PREFIX = "saved:";

// Another release may expect answers of another shape.
const prefixOf = (userId: string) => `${PREFIX}${expo.version}:${userId}:`;

const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function readSavedAnswers(userId: string): Promise<CachedAnswers> {
  const prefix = prefixOf(userId);
  const rows = await AsyncStorage.multiGet(await keysUnder(prefix));
  return Object.fromEntries(
    rows.flatMap(([key, json]) => (json ? [[key.slice(prefix.length), JSON.parse(json)]] : [])),
  );
}

export async function saveChangedAnswers(
  userId: string,
  answers: CachedAnswers,
  before: CachedAnswers,
): Promise<void> {
  for (const [key, entry] of Object.entries(answers)) {
    if (entry?.data === undefined || !isKeptOffline(entry.endpointName)) continue;
    const old = before[key];
    if (entry.data === old?.data && entry.fulfilledTimeStamp === old?.fulfilledTimeStamp) continue;
    const saved = { ...entry, status: QueryStatus.fulfilled, error: undefined };
    await AsyncStorage.setItem(prefixOf(userId) + key, JSON.stringify(saved));
  }
}

export const wipeSavedAnswers = async (): Promise<void> =>
  AsyncStorage.multiRemove(await keysUnder(PREFIX));
