const { withMainActivity } = require('expo/config-plugins');
const { replaceAnchor } = require('./replaceAnchor');

const ON_CREATE_SIGNATURE = '  override fun onCreate(savedInstanceState: Bundle?) {';

function createKotlinSource(policyUrl) {
  return `  private fun redirectHealthRationale(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${policyUrl}")
    }
  }

  private fun discardReplayedIntent(savedInstanceState: Bundle?) {
    val isFromRecents =
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthRationale(intent)
    setIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE_SIGNATURE}
    discardReplayedIntent(savedInstanceState)
    redirectHealthRationale(intent)`;
}

/**
 * Corrects the activity's intent before any library reads it:
 * - Health Connect asks for the privacy policy without a URL, which React Native does not report.
 * - A recreated activity gets its first intent again, which would repeat a share or a quick action.
 * - React Native drops a link that restarts a killed process, unless it is the activity's intent.
 */
module.exports = function withLaunchIntents(config) {
  return withMainActivity(config, (activityConfig) => {
    const source = createKotlinSource(`${config.scheme}://legal/privacy`);
    replaceAnchor(activityConfig.modResults, ON_CREATE_SIGNATURE, source);
    return activityConfig;
  });
};
