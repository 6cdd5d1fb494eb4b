// ML Kit has no opt-out for its usage metrics. It hands them to Google's open-source data transport, which uploads
// only through a registered backend, so this plugin removes that registration on both platforms.
const { AndroidConfig, withAndroidManifest, withPodfile } = require("expo/config-plugins");

const DISCOVERY_SERVICE = "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/** Without this service MetadataBackendRegistry finds no backend, and DefaultScheduler drops each event unstored. */
function withoutAndroidBackend(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$["android:name"] !== DISCOVERY_SERVICE),
      { $: { "android:name": DISCOVERY_SERVICE, "tools:node": "remove" } },
    ];
    return manifestConfig;
  });
}

const POST_INSTALL_LINE = "post_install do |installer|";

// GDTCCTUploader registers itself in +load. Without it GDTCORUploadCoordinator messages nil, which does nothing.
const UPLOADER_PATCH = `
    uploader_path = installer.sandbox.pod_dir('GoogleDataTransport') + 'GoogleDataTransport/GDTCCTLibrary/GDTCCTUploader.m'
    uploader_source = uploader_path.read.sub('+ (void)load {', '+ (void)disabledLoad {')
    raise "#{uploader_path} has no +load method to disable" unless uploader_source.include?('disabledLoad')
    uploader_path.chmod(0o644)
    uploader_path.write(uploader_source)
`;

function withoutIosUploader(config) {
  return withPodfile(config, (podfileConfig) => {
    const podfile = podfileConfig.modResults;
    if (!podfile.contents.includes(POST_INSTALL_LINE)) {
      throw new Error(`The Podfile has no "${POST_INSTALL_LINE}" line`);
    }
    if (!podfile.contents.includes(UPLOADER_PATCH)) {
      podfile.contents = podfile.contents.replace(POST_INSTALL_LINE, POST_INSTALL_LINE + UPLOADER_PATCH);
    }
    return podfileConfig;
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => withoutIosUploader(withoutAndroidBackend(config));
