import { LINK_PREFIX } from '../../../src/domain/links';
import { darkColors, lightColors, type Colors } from '../../../src/theme/colors';
import { findCaptures } from './comparison';
import { getFile, type ProjectFiles } from './projectFiles';

const APPLICATION_ID = 'app.rowlight';
const DEBUG_ENTRY_POINT = 'dev/phone/index';

/** A file name, a pattern that captures a value in it, and the value that every match must have. */
type Expectation = [fileName: string, pattern: RegExp, expectedValue: string];

function listExpectations(files: ProjectFiles): Expectation[] {
  const { version } = JSON.parse(getFile(files, 'package.json'));
  const { name: componentName } = JSON.parse(getFile(files, 'app.json'));
  const [buildNumber = ''] = findCaptures(getFile(files, 'app/build.gradle'), /versionCode (\d+)/g);
  const [documentVersion = ''] = findCaptures(getFile(files, 'widgetDocument.ts'), /version: (\d+);/g);
  const appGroupId = `group.${APPLICATION_ID}`;
  const urlScheme = LINK_PREFIX.replace('://', '');
  return [
    ['project.pbxproj', /PRODUCT_BUNDLE_IDENTIFIER = (.+?)(?:\.widgets)?;/g, APPLICATION_ID],
    ['app/build.gradle', /(?:applicationId|namespace) "(.+)"/g, APPLICATION_ID],
    ['project.pbxproj', /MARKETING_VERSION = (.+);/g, version],
    ['app/build.gradle', /versionName "(.+)"/g, version],
    ['appVersion.ts', /APP_VERSION = '(.+)'/g, version],
    ['project.pbxproj', /CURRENT_PROJECT_VERSION = (.+);/g, buildNumber],
    ['Rowlight.entitlements', /<string>(.+)<\/string>/g, appGroupId],
    ['RowlightWidgets.entitlements', /<string>(.+)<\/string>/g, appGroupId],
    ['WidgetDocumentFile.swift', /appGroupId = "(.+)"/g, appGroupId],
    ['Rowlight/Info.plist', /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(.+)<\/string>/g, urlScheme],
    ['AndroidManifest.xml', /android:scheme="(.+)"/g, urlScheme],
    ['BuiltInSnapshots.swift', /url: "(.+)"/g, LINK_PREFIX],
    ['WidgetRenderer.kt', /APP_URL = "(.+)"/g, LINK_PREFIX],
    ['ReactNativeHost.swift', /withModuleName: "(\w+)"/g, componentName],
    ['MainActivity.kt', /getMainComponentName\(\): String = "(\w+)"/g, componentName],
    ['ReactNativeHost.swift', /forBundleRoot: "(.+)"/g, DEBUG_ENTRY_POINT],
    ['project.pbxproj', /ENTRY_FILE = (.+)\.js;/g, DEBUG_ENTRY_POINT],
    ['MainApplication.kt', /jsMainModulePath = "(.+)"/g, DEBUG_ENTRY_POINT],
    ['WidgetDocument.swift', /supportedVersion = (\d+)/g, documentVersion],
    ['WidgetStorage.kt', /SUPPORTED_VERSION = (\d+)/g, documentVersion],
  ];
}

function listColorExpectations(colors: Colors, paletteName: string, resourcePath: string): Expectation[] {
  const roles = ['surface', 'text', 'secondaryText', 'accent', 'blue', 'violet', 'pink', 'warning'] as const;
  return roles.flatMap((role): Expectation[] => {
    const resourceName = role.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
    const hex = colors[role].slice(1);
    return [
      ['WidgetTheme.swift', new RegExp(`let ${paletteName} = .*? ${role}: Color\\(hex: 0x(\\w+)`, 'gs'), hex],
      [resourcePath, new RegExp(`name="${resourceName}">#(\\w+)`, 'g'), hex],
    ];
  });
}

/** Checks the values that several languages must each spell out. */
export function checkSharedValues(files: ProjectFiles): string[] {
  const expectations = [
    ...listExpectations(files),
    ...listColorExpectations(lightColors, 'light', 'values/colors.xml'),
    ...listColorExpectations(darkColors, 'dark', 'values-night/colors.xml'),
  ];
  const problems = expectations.flatMap(([fileName, pattern, expectedValue]) => {
    const values = findCaptures(getFile(files, fileName), pattern);
    if (values.length === 0) {
      return [`${fileName} has no match for ${pattern}`];
    }
    return values
      .filter(value => value !== expectedValue)
      .map(value => `${fileName} has ${value}, expected ${expectedValue}`);
  });
  return files.has(`${DEBUG_ENTRY_POINT}.js`)
    ? problems
    : [...problems, `${DEBUG_ENTRY_POINT}.js is missing`];
}
