import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_CALL = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const SWIFT_STATEMENTS = `var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsUrl = URL.documentsDirectory
    try? documentsUrl.setResourceValues(backupValues)`;

/**
 * Excludes the Documents directory, which holds the MMKV files and the attachments, from iCloud and computer backups.
 * Neither MMKV nor expo-file-system can set this attribute.
 */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    const { contents } = delegateConfig.modResults;
    // A prebuild without --clean passes the file that an earlier run changed.
    if (contents.includes(SWIFT_STATEMENTS)) return delegateConfig;
    if (!contents.includes(LAUNCH_CALL)) throw new Error(`AppDelegate.swift does not contain "${LAUNCH_CALL}"`);

    delegateConfig.modResults.contents = contents.replace(LAUNCH_CALL, `${SWIFT_STATEMENTS}\n\n    ${LAUNCH_CALL}`);
    return delegateConfig;
  });

export default withBackupExclusion;
