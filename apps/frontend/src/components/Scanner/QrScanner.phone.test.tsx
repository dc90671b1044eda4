import { Refusal } from "@bandstand/protocol";
import { expect, jest, test } from "@jest/globals";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Linking } from "react-native";
import { renderInKit } from "../../../test/phone/renderInKit";
import { QrScanner } from "./QrScanner";

jest.mock("expo-camera", () => {
  const { View } = jest.requireActual("react-native");
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

function renderScanner(granted: boolean, onScan = jest.fn()) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  renderInKit(
    <QueryClientProvider client={new QueryClient()}>
      <QrScanner onScan={onScan} />
    </QueryClientProvider>,
  );
}

test("a denied camera leads to settings, and works once it is allowed", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings");
  renderScanner(false);
  fireEvent.press(await screen.findByRole("button", { name: "Open settings" }));
  expect(openSettings).toHaveBeenCalled();

  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByTestId("camera")).toBeTruthy();
});

test("a code that stays in view is read once, and its refusal is shown", async () => {
  const onScan = jest.fn(() => Promise.reject(new Refusal("link_mismatch")));
  renderScanner(true, onScan);
  const camera = await screen.findByTestId("camera");
  for (const data of ["one", "one", "two"])
    fireEvent(camera, "barcodeScanned", { data });
  expect(await screen.findByText(/isn't from a device waiting/)).toBeTruthy();
  expect(onScan.mock.calls).toEqual([["one"], ["two"]]);
});
