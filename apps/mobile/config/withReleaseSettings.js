const process = require('node:process');
const { withAppBuildGradle, withDangerousMod } = require('expo/config-plugins');
const { assertReleaseSettings } = require('./releaseSettings');

/** Gradle reads the values at build time, so no password is written to the project. */
const SIGNING_SOURCE = `
def releaseSigning = ['ANDROID_KEYSTORE_FILE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS', 'ANDROID_KEY_PASSWORD']
    .collectEntries { name -> [(name): findProperty(name) ?: System.getenv(name)] }
def missingSigningNames = releaseSigning.findAll { !it.value }.keySet().join(', ')

android {
    signingConfigs {
        release {
            if (!missingSigningNames) {
                storeFile file(releaseSigning.ANDROID_KEYSTORE_FILE)
                storePassword releaseSigning.ANDROID_KEYSTORE_PASSWORD
                keyAlias releaseSigning.ANDROID_KEY_ALIAS
                keyPassword releaseSigning.ANDROID_KEY_PASSWORD
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}

tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        if (missingSigningNames) throw new GradleException("A release build requires " + missingSigningNames)
    }
}
`;

/** Refuses to generate a project without release settings, and replaces the debug signing key. */
module.exports = function withReleaseSettings(config) {
  for (const platform of ['android', 'ios'])
    config = withDangerousMod(config, [
      platform,
      (modConfig) => {
        assertReleaseSettings(process.env);
        return modConfig;
      },
    ]);
  return withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(SIGNING_SOURCE)) modResults.contents += SIGNING_SOURCE;
    return gradleConfig;
  });
};
