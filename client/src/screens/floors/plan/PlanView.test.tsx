import type { Floor, Pin } from "@library-patron/contract";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import "react-native-gesture-handler/jestSetup";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import "../../../translations/i18n";
import { PlanView } from "./PlanView";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("./usePlanImage", () => ({ usePlanImage: () => ({ loading: false }) }));
jest.mock("../../../components/icons/Icon", () => ({ Icon: () => null }));
jest.useFakeTimers();

const pin: Pin = {
  id: "oak",
  floorId: "ground",
  label: "Oak room",
  kind: "room",
  landmark: null,
  x: 500,
  y: 500,
};
const floor: Floor = {
  id: "ground",
  name: "Ground",
  level: 0,
  planImageUrl: null,
  width: 2000,
  height: 1000,
  widthMetres: null,
  pins: [pin],
};
const onTap = jest.fn();

const frames = () => act(() => jest.advanceTimersByTimeAsync(100));
const sheet = () => screen.getByTestId("plan-sheet").props.jestAnimatedStyle.value;

async function perform(name: string, ...events: object[]) {
  fireGestureHandler(getByGestureTestId(name), events);
  await frames();
}

function pinchThreefold() {
  const fingers = { focalX: 100, focalY: 100 };
  return perform(
    "plan-pinch",
    { state: State.BEGAN },
    { ...fingers, scale: 1 },
    { ...fingers, scale: 3 },
  );
}

beforeEach(async () => {
  render(<PlanView floor={floor} onTap={onTap} />);
  fireEvent(screen.getByRole("img"), "layout", {
    nativeEvent: { layout: { width: 400, height: 200 } },
  });
  await frames();
});

it("follows a pinch and a drag, and taps what then lies under the finger", async () => {
  await pinchThreefold();
  expect(sheet()).toMatchObject({ width: expect.closeTo(1200), left: expect.closeTo(-200) });
  expect(screen.getByText("Oak room")).toBeTruthy();

  await perform("plan-drag", { state: State.BEGAN }, { translationX: 0 }, { translationX: 50 });
  expect(sheet().left).toBeCloseTo(-150);
  await perform("plan-tap", { state: State.ACTIVE, x: 150, y: 100 });
  expect(onTap).toHaveBeenLastCalledWith({ x: 500, y: 500 }, pin);
});

it("goes back from a pinch to the whole floor by its button", async () => {
  await pinchThreefold();
  fireEvent.press(screen.getByLabelText("Show the whole floor"));
  await frames();
  expect(sheet()).toMatchObject({ left: 0, top: 0, width: 400 });
  expect(getByGestureTestId("plan-drag").config.enabled).toBe(false);
});

// Jest runs plain functions too, where a phone's UI thread would throw.
it("calls only worklets from its gestures", () => {
  const plainIn = (name: string, value: unknown): string[] => {
    if (typeof value !== "function") return [];
    const { __closure } = value as { __closure?: object };
    return __closure ? Object.entries(__closure).flatMap((each) => plainIn(...each)) : [name];
  };
  const plain = ["plan-drag", "plan-pinch"].flatMap((name) => {
    const { handlers } = getByGestureTestId(name) as { handlers: object };
    return Object.entries(handlers).flatMap((each) => plainIn(...each));
  });
  expect(plain).toEqual(["scheduleOnRN", "setZoom"]);
});
