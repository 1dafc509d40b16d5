import { parse } from '@bacons/xcode/json';
import { posix } from 'node:path';
import { getFile, type ProjectFiles } from './projectFiles';

/** The fields that the checks read. Which of them exist depends on `isa`. */
interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  fileRef?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
}

export interface XcodeProject {
  rootObject: string;
  objects: Record<string, XcodeObject>;
}

export function parseXcodeProject(files: ProjectFiles): XcodeProject {
  return parse(getFile(files, 'project.pbxproj')) as XcodeProject;
}

/** Returns the path from the project root of each file in the navigator, by id. Build products have none. */
export function getFilePaths({ objects, rootObject }: XcodeProject): Map<string, string> {
  const pathsById = new Map<string, string>();
  function visitObject(id: string, parentDirectory: string): void {
    const object = objects[id];
    if (object?.sourceTree !== '<group>') {
      return;
    }
    const path = posix.join(parentDirectory, object.path ?? '');
    if (object.children) {
      object.children.forEach(childId => visitObject(childId, path));
    } else {
      pathsById.set(id, path);
    }
  }
  visitObject(objects[rootObject]?.mainGroup ?? '', 'ios');
  return pathsById;
}

/** Returns the paths of the files that `targetName` compiles or bundles. */
export function listTargetPaths(
  project: XcodeProject,
  targetName: string,
  phase: 'Sources' | 'Resources',
): string[] {
  const { objects } = project;
  const pathsById = getFilePaths(project);
  const target = Object.values(objects).find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  );
  const buildPhase = target?.buildPhases
    ?.map(id => objects[id])
    .find(object => object?.isa === `PBX${phase}BuildPhase`);
  return (buildPhase?.files ?? []).flatMap(id => pathsById.get(objects[id]?.fileRef ?? '') ?? []);
}
