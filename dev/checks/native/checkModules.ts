import { compareLists, findCaptures } from './comparison';
import { getFile, type ProjectFiles } from './projectFiles';

/** Returns each method as "name(Type name, …)". */
function listJavaSignatures(source: string): string[] {
  return findCaptures(source, /abstract void (\w+\(.*\));/g);
}

/** Returns each promise-based override in the form of `listJavaSignatures`. */
function listKotlinSignatures(source: string): string[] {
  return findCaptures(source, /override fun (\w+\(.*Promise\))/g).map(signature =>
    signature.replace(/(\w+): (\w+)/g, '$2 $1'),
  );
}

function listObjectiveCSignatures(source: string): string[] {
  return findCaptures(source, /^- \(void\)([^;{]+)/gm).map(signature =>
    signature.trim().replace(/\s+/g, ' '),
  );
}

function getSelector(signature: string): string {
  return findCaptures(signature, /(\w+:)/g).join('');
}

function checkAndroidModule(files: ProjectFiles, generatedFiles: ProjectFiles, moduleName: string): string[] {
  const fileName = `${moduleName}Module.kt`;
  const expectedSignatures = listJavaSignatures(getFile(generatedFiles, `Native${moduleName}Spec.java`));
  const registration = `Native${moduleName}Spec.NAME -> ${moduleName}Module(`;
  return [
    ...compareLists(fileName, expectedSignatures, listKotlinSignatures(getFile(files, fileName))),
    ...(getFile(files, 'RowlightPackage.kt').includes(registration)
      ? []
      : [`RowlightPackage.kt does not register ${moduleName}`]),
  ];
}

function checkIosModule(files: ProjectFiles, generatedFiles: ProjectFiles, moduleName: string): string[] {
  const [protocol = ''] = findCaptures(
    getFile(generatedFiles, 'RowlightSpecs/RowlightSpecs.h'),
    new RegExp(`@protocol Native${moduleName}Spec (.*?)@end`, 'gs'),
  );
  const signatures = listObjectiveCSignatures(protocol);
  const [moduleClass, serviceClass] = [`${moduleName}Module`, `${moduleName}Service`];
  const moduleSource = getFile(files, `${moduleClass}.mm`);
  const serviceSource = getFile(files, `${serviceClass}.swift`);
  const { modulesProvider } = JSON.parse(getFile(files, 'package.json')).codegenConfig.ios;
  const selectors = signatures.map(getSelector);
  const forwardedSelectors = findCaptures(moduleSource, /\[_service (.*)\];/g).map(getSelector);
  const lookedUpClasses = findCaptures(moduleSource, /NSClassFromString\(@"(\w+)"\)/g);
  const objectiveCNames = findCaptures(serviceSource, /@objc\((.*)\)/g);

  return [
    ...compareLists('codegenConfig.ios.modulesProvider', [moduleClass], [modulesProvider[moduleName]]),
    ...compareLists(`${moduleClass}.mm`, signatures, listObjectiveCSignatures(moduleSource)),
    ...compareLists(
      `${moduleClass}.mm`,
      [serviceClass, ...selectors],
      [...lookedUpClasses, ...forwardedSelectors],
    ),
    ...compareLists(`${serviceClass}.swift`, [serviceClass, ...selectors], objectiveCNames),
  ];
}

/** Compares each Turbo module's handwritten methods with the interfaces in `generatedFiles`. */
export function checkModules(files: ProjectFiles, generatedFiles: ProjectFiles): string[] {
  const moduleNames = findCaptures([...files.keys()].join('\n'), /\/specs\/Native(\w+)\.ts$/gm);
  return moduleNames.flatMap(moduleName => [
    ...checkAndroidModule(files, generatedFiles, moduleName),
    ...checkIosModule(files, generatedFiles, moduleName),
  ]);
}
