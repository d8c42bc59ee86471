import { fireEvent, screen } from "@testing-library/react-native";

import { describeMatch } from "@/utilities/schedule/matchText";

import { createMatch } from "../support/factories";
import { advanceTime, renderApp } from "../support/renderApp";

jest.mock("@/utilities/schedule/matchText", () => ({
  ...jest.requireActual("@/utilities/schedule/matchText"),
  describeMatch: jest.fn()
}));

test("after a render error, Try again brings the schedule back", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  describeMatch.mockImplementation(() => {
    throw new Error("Simulated render error");
  });
  await renderApp({ items: [createMatch(1)] });

  describeMatch.mockReturnValue("Qualification 1");
  await fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await advanceTime();
  await advanceTime();

  expect(screen.getByText("Q1")).toBeOnTheScreen();
});
