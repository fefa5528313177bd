const { AndroidConfig, withAppBuildGradle, withGradleProperties } = require('expo/config-plugins');

// The app displays no images, so it needs none of the optional decoders.
const DISABLED_PROPERTIES = ['expo.gif.enabled', 'expo.webp.enabled', 'expo.webp.animated'];

// An app bundle is split by the store, and Gradle rejects these splits when it builds one.
const ABI_SPLITS = `
android.splits.abi {
    enable gradle.startParameter.taskNames.any { it.endsWith("assembleRelease") }
    reset()
    include "arm64-v8a", "armeabi-v7a", "x86_64"
    universalApk false
}
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withDisabledDecoders(config) {
  return withGradleProperties(config, (gradleConfig) => {
    for (const propertyName of DISABLED_PROPERTIES) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        propertyName,
        'false',
      );
    }
    return gradleConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withAbiSplits(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(ABI_SPLITS))
      gradleConfig.modResults.contents += ABI_SPLITS;
    return gradleConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withAbiSplits(withDisabledDecoders(config));
