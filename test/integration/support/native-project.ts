import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { execFile } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const APP_DIRECTORY = path.join(import.meta.dirname, '../../../apps/mobile');
const MODULES_DIRECTORY = path.join(APP_DIRECTORY, '../../node_modules');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'permission-texts', 'plugins', 'assets/icons'];

export const APP_DEPENDENCY_NAMES = Object.keys(
  JSON.parse(readFileSync(path.join(APP_DIRECTORY, 'package.json'), 'utf8')).dependencies,
);

/** A temporary copy of the app's configuration, because expo prebuild writes into the project. */
export function createNativeProject() {
  const directory = mkdtempSync(path.join(tmpdir(), 'native-project-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(directory, 'node_modules'));
  const readText = (filePath) => readFileSync(path.join(directory, filePath), 'utf8');

  return {
    runPrebuild: (variables) =>
      promisify(execFile)(path.join(MODULES_DIRECTORY, '.bin/expo'), ['prebuild', '--no-install'], {
        cwd: directory,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
      }),
    readText,
    readPlist: (filePath) => plist.parse(readText(filePath)),
    readAndroidManifest: () =>
      AndroidConfig.Manifest.readAndroidManifestAsync(path.join(directory, 'android/app/src/main/AndroidManifest.xml')),
    deleteFiles: () => rmSync(directory, { recursive: true }),
  };
}

/** The app's permissions plus those that Gradle merges in from its npm dependencies, without the blocked ones. */
export async function listMergedPermissions(appManifest) {
  const libraryManifests = await Promise.all(
    globSync(
      APP_DEPENDENCY_NAMES.map((name) => `${MODULES_DIRECTORY}/${name}/android/src/main/AndroidManifest.xml`),
    ).map((filePath) => AndroidConfig.Manifest.readAndroidManifestAsync(filePath)),
  );
  const permissions = [appManifest, ...libraryManifests].flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const listNames = (elements) =>
    new Set(elements.map(({ $ }) => $['android:name'].replace('android.permission.', '')));
  const blockedNames = listNames(permissions.filter(({ $ }) => $['tools:node'] === 'remove'));
  return [...listNames(permissions).difference(blockedNames)].sort();
}
