import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ON_CREATE_CALL = 'super.onCreate(null)';
const CLASS_DECLARATION = 'class MainActivity : ReactActivity() {';

function createKotlinMethods(url: string): string {
  return `
  private fun redirectHealthPrivacyIntent(intent: android.content.Intent) {
    val privacyActions = listOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE"
    )
    if (privacyActions.none { it == intent.action }) return
    intent.setAction(android.content.Intent.ACTION_VIEW)
    intent.setData(android.net.Uri.parse("${url}"))
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthPrivacyIntent(intent)
    super.onNewIntent(intent)
  }
`;
}

/**
 * Health Connect's privacy-policy link starts MainActivity with an intent that JavaScript cannot read.
 * This plugin rewrites that intent to a deep link to url.
 */
const withHealthPrivacyLink: ConfigPlugin<{ url: string }> = (config, { url }) =>
  withMainActivity(config, (activityConfig) => {
    const { contents } = activityConfig.modResults;
    // A prebuild without --clean passes the file that an earlier run changed.
    if (contents.includes('redirectHealthPrivacyIntent')) return activityConfig;

    const missingAnchor = [CLASS_DECLARATION, ON_CREATE_CALL].find((anchor) => !contents.includes(anchor));
    if (missingAnchor !== undefined) throw new Error(`MainActivity.kt does not contain "${missingAnchor}"`);

    activityConfig.modResults.contents = contents
      .replace(ON_CREATE_CALL, `redirectHealthPrivacyIntent(intent)\n    ${ON_CREATE_CALL}`)
      .replace(CLASS_DECLARATION, CLASS_DECLARATION + createKotlinMethods(url));
    return activityConfig;
  });

export default withHealthPrivacyLink;
