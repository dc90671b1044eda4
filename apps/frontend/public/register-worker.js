// After the load, so that filling the offline cache never delays the first screen.
window.addEventListener("load", () => {
  void navigator.serviceWorker?.register("/service-worker.js");
});
