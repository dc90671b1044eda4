const { CodeGenerator, withMainApplication } = require("expo/config-plugins");

// libwebrtc uses only the interfaces that Android lists as networks, and a tether is not one.
// The trial lets it offer the others; the detector leaves their routing to the kernel, since
// binding a socket to a network fails where there is none.
const KOTLIN = `    com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().apply {
      fieldTrials = (fieldTrials ?: "") + "WebRTC-AndroidNetworkMonitor-IsAdapterAvailable/Disabled/"
    }
    org.webrtc.NetworkMonitor.getInstance().setNetworkChangeDetectorFactory { observer, context ->
      object : org.webrtc.NetworkMonitorAutoDetect(observer, context) {
        override fun supportNetworkCallback() = false
      }
    }`;

/** Lets the phone camera reach a desktop over USB tethering. */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: KOTLIN,
      tag: "usb-tethering",
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: "    //",
    }).contents;
    return mod;
  });
