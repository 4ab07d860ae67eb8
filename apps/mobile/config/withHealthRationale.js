const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE_SIGNATURE = '  override fun onCreate(savedInstanceState: Bundle?) {';

function createKotlinSource(policyUrl) {
  return `  private fun redirectHealthRationale(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${policyUrl}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthRationale(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE_SIGNATURE}
    redirectHealthRationale(intent)`;
}

/**
 * Health Connect asks for the privacy policy with intents that have no URL, which React Native
 * does not report. This plugin turns them into a deep link to the policy screen.
 */
module.exports = function withHealthRationale(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    if (modResults.contents.includes('redirectHealthRationale')) return activityConfig;
    if (!modResults.contents.includes(ON_CREATE_SIGNATURE))
      throw new Error(`${modResults.path} does not contain "${ON_CREATE_SIGNATURE.trim()}"`);
    modResults.contents = modResults.contents.replace(
      ON_CREATE_SIGNATURE,
      createKotlinSource(`${config.scheme}://legal/privacy`),
    );
    return activityConfig;
  });
};
