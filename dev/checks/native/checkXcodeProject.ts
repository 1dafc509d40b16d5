import { posix } from 'node:path';
import { compareLists, findCaptures } from './comparison';
import { getFile, listPaths, type ProjectFiles } from './projectFiles';
import { getFilePaths, listTargetPaths, parseXcodeProject, type XcodeProject } from './xcodeProject';

/** Each target's own files are in ios/<name>/. Both compile ios/Shared/. */
const TARGET_NAMES = ['Rowlight', 'RowlightWidgets'];
const OBJECT_ID = /\b([0-9A-F]{24})\b/g;
/** The icon package's pod copies this font into the app. */
const ICON_FONT = 'MaterialDesignIcons.ttf';

function checkIds(files: ProjectFiles, project: XcodeProject): string[] {
  const referencedIds = new Set([
    project.rootObject,
    ...findCaptures(JSON.stringify(Object.values(project.objects)), OBJECT_ID),
    ...findCaptures(getFile(files, 'Rowlight.xcscheme'), OBJECT_ID),
  ]);
  return [
    ...[...referencedIds].filter(id => !(id in project.objects)).map(id => `Id ${id} is dangling`),
    ...Object.keys(project.objects)
      .filter(id => !referencedIds.has(id))
      .map(id => `Object ${id} is unreferenced`),
  ];
}

function checkFilesExist(files: ProjectFiles, project: XcodeProject): string[] {
  const settingPaths = findCaptures(
    getFile(files, 'project.pbxproj'),
    /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (\S+\.\w+);/g,
  ).map(path => `ios/${path}`);
  const existingPaths = [...files.keys()];
  return [...getFilePaths(project).values(), ...settingPaths]
    .filter(path => !path.startsWith('ios/Pods/'))
    .filter(
      path => !files.has(path) && !existingPaths.some(existingPath => existingPath.startsWith(`${path}/`)),
    )
    .map(path => `project.pbxproj refers to missing file ${path}`);
}

function checkSources(files: ProjectFiles, project: XcodeProject, targetName: string): string[] {
  const expectedPaths = listPaths(files, new RegExp(`^ios/(${targetName}|Shared)/.*\\.(swift|mm?)$`));
  return compareLists(`Target ${targetName}`, expectedPaths, listTargetPaths(project, targetName, 'Sources'));
}

function checkFonts(files: ProjectFiles, project: XcodeProject, targetName: string): string[] {
  const plistPath = `ios/${targetName}/Info.plist`;
  const registeredFonts = findCaptures(getFile(files, plistPath), /<string>(.+\.ttf)<\/string>/g);
  const bundledFonts = listTargetPaths(project, targetName, 'Resources')
    .filter(path => path.endsWith('.ttf'))
    .map(path => posix.basename(path));
  const usedFonts =
    targetName === 'Rowlight'
      ? listPaths(files, /^src\/assets\/fonts\/.*\.ttf$/).map(path => posix.basename(path))
      : findCaptures(getFile(files, 'WidgetTheme.swift'), /Font\.custom\("(.+?)"/g).map(
          name => `${name}.ttf`,
        );
  const podFonts = targetName === 'Rowlight' ? [ICON_FONT] : [];
  return [
    ...compareLists(`Target ${targetName}`, usedFonts, bundledFonts),
    ...compareLists(plistPath, [...usedFonts, ...podFonts], registeredFonts),
  ];
}

export function checkXcodeProject(files: ProjectFiles): string[] {
  const project = parseXcodeProject(files);
  return [
    ...checkIds(files, project),
    ...checkFilesExist(files, project),
    ...TARGET_NAMES.flatMap(targetName => [
      ...checkSources(files, project, targetName),
      ...checkFonts(files, project, targetName),
    ]),
  ];
}
