import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const BUNDLED_WORKSPACES = ['apps/mobile', 'packages/domain'];
const FONT_SCOPE = '@expo-google-fonts/';
const ICON_PACKAGE = 'phosphor-react-native';

interface Manifest {
  license?: string;
  dependencies: Record<string, string>;
}

interface Credit {
  name: string;
  notice: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** Joins license with the first copyright line of each licence file in directory. */
function createNotice(directory: string, license: string | undefined): string {
  const copyrightLines = readdirSync(directory)
    .filter((fileName) => /licen[cs]e/i.test(fileName))
    .map(
      (fileName) =>
        /^\s*(Copyright (?:\(c\)|©|\d).*)/im.exec(readFileSync(path.join(directory, fileName), 'utf8'))?.[1],
    );
  return [license, ...new Set(copyrightLines)].filter(Boolean).join('\n');
}

function listWorkspaceCredits(workspace: string): Credit[] {
  return Object.keys(readManifest(path.join(ROOT_DIRECTORY, workspace)).dependencies)
    .filter((name) => !name.startsWith('@wellness/'))
    .map((name) => {
      const nestedDirectory = path.join(ROOT_DIRECTORY, workspace, 'node_modules', name);
      const directory = existsSync(nestedDirectory) ? nestedDirectory : path.join(ROOT_DIRECTORY, 'node_modules', name);
      // The manifest of a font package can name only the licence of its JavaScript.
      const license = name.startsWith(FONT_SCOPE) ? 'OFL-1.1' : readManifest(directory).license;
      return { name, notice: createNotice(directory, license) };
    });
}

/** Credits the direct dependencies of the phone app, and the one font that is not a package. */
export function collectPackageCredits(): Record<'fonts' | 'icons' | 'libraries', Credit[]> {
  const credits = BUNDLED_WORKSPACES.flatMap(listWorkspaceCredits);
  const fontCredits = credits.filter(({ name }) => name.startsWith(FONT_SCOPE));
  const fontDirectory = path.join(ROOT_DIRECTORY, 'apps/mobile/assets/fonts');
  return {
    fonts: [
      ...fontCredits.map(({ name, notice }) => ({ name: formatFontName(name), notice })),
      { name: 'Kavivanar', notice: createNotice(fontDirectory, 'OFL-1.1') },
    ],
    icons: credits
      .filter(({ name }) => name === ICON_PACKAGE)
      .map(({ notice }) => ({ name: 'Phosphor Icons', notice })),
    libraries: credits.filter((credit) => credit.name !== ICON_PACKAGE && !fontCredits.includes(credit)),
  };
}

function formatFontName(packageName: string): string {
  const words = packageName.slice(FONT_SCOPE.length).split('-');
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}
