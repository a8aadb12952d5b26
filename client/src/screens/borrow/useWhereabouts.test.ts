import { act, renderHook } from "@testing-library/react-native";
import * as Location from "expo-location";
import { AppState, type AppStateStatus } from "react-native";
import { FIX_TIMEOUT_MS } from "../../device/location";
import { useWhereabouts } from "./useWhereabouts";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { DENIED: "denied" },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const phone = jest.mocked(Location);
const HERE = { latitude: 0, longitude: 0, accuracy: 12 };

function setPhone({ services = true, ...permission }: Record<string, unknown>) {
  const answer = { status: "granted", ...permission } as Location.LocationPermissionResponse;
  phone.hasServicesEnabledAsync.mockResolvedValue(services === true);
  phone.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  phone.getForegroundPermissionsAsync.mockResolvedValue(answer);
  phone.getCurrentPositionAsync.mockResolvedValue({ coords: HERE } as Location.LocationObject);
}

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

async function open() {
  const { result } = renderHook(useWhereabouts);
  await pass();
  return result;
}

let announce: (state: AppStateStatus) => void;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
    announce = listener;
    return { remove: () => undefined };
  });
});
afterEach(() => jest.useRealTimers());

it.each([
  ["denied", { status: "denied" }],
  ["servicesOff", { services: false, status: "denied" }],
  ["approximate", { ios: { accuracy: "reduced" } }],
  ["approximate", { android: { accuracy: "coarse" } }],
])("reports %s for %j, and takes no position", async (state, given) => {
  setPhone(given);
  expect((await open()).current.whereabouts).toEqual({ state });
  expect(phone.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it("gives up on a position that does not come, and can try again", async () => {
  setPhone({});
  phone.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
  const result = await open();
  expect(result.current.whereabouts.state).toBe("locating");
  await pass(FIX_TIMEOUT_MS);
  expect(result.current.whereabouts.state).toBe("noFix");
  await act(() => result.current.locate());
  expect(result.current.whereabouts).toEqual({ state: "located", fix: HERE });
});

it("looks again when the app resumes, without asking again", async () => {
  setPhone({ status: "denied" });
  const result = await open();
  setPhone({});
  announce("active");
  await pass();
  expect(result.current.whereabouts).toEqual({ state: "located", fix: HERE });
  expect(phone.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});
