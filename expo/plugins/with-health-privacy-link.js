const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const ON_CREATE_STATEMENT = '    redirectHealthRationale(intent)';

function buildActivityMethods(privacyUrl) {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthRationale(intent)
    super.onNewIntent(intent)
  }

  private fun redirectHealthRationale(intent: android.content.Intent) {
    val rationaleActions = listOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE",
    )
    if (intent.action in rationaleActions) {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }`;
}

/**
 * Health Connect's "privacy policy" link starts the main activity with an intent that has no URL,
 * which React Native ignores. This turns that intent into a deep link to the privacy page.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withHealthPrivacyLink(config) {
  return withMainActivity(config, (mod) => {
    const sourceWithMethods = CodeGenerator.mergeContents({
      tag: 'health-privacy-link-methods',
      src: mod.modResults.contents,
      newSrc: buildActivityMethods(`${config.scheme}:///privacy`),
      anchor: /^class MainActivity/,
      offset: 1,
      comment: '//',
    }).contents;
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'health-privacy-link-on-create',
      src: sourceWithMethods,
      newSrc: ON_CREATE_STATEMENT,
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
};
