export const en = {
  viewfinder: "Camera",
  hint: "Hold the barcode inside the frame",
  torchOn: "Turn the light on",
  torchOff: "Turn the light off",
  unavailable: "No camera",
  denied: "Allow this app to use the camera, or type the barcode.",
  failed: "The camera could not be started. You can type the barcode.",
  tryAgain: "Try again",
  openSettings: "Open settings",
};

export const de: typeof en = {
  viewfinder: "Kamera",
  hint: "Barcode in den Rahmen halten",
  torchOn: "Licht einschalten",
  torchOff: "Licht ausschalten",
  unavailable: "Keine Kamera",
  denied: "Erlauben Sie der App die Kamera, oder tippen Sie den Barcode ein.",
  failed: "Die Kamera ließ sich nicht starten. Sie können den Barcode eintippen.",
  tryAgain: "Erneut versuchen",
  openSettings: "Einstellungen öffnen",
};
