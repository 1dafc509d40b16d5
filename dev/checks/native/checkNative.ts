import { checkAndroidReferences } from './checkAndroidReferences';
import { checkStoreResponseKeys, checkWidgetDocumentKeys, checkWidgetDocumentValues } from './checkJsonKeys';
import { checkModules } from './checkModules';
import { checkSharedValues } from './checkSharedValues';
import { checkKotlinSyntax, checkSwiftSyntax, checkXmlSyntax } from './checkSyntax';
import { checkXcodeProject } from './checkXcodeProject';
import { readProjectFiles, type ProjectFiles } from './projectFiles';
import { runCodegen } from './runCodegen';

/** Each check returns its problems. None compiles anything, since that needs the mobile SDKs. */
const CHECKS: Record<string, (files: ProjectFiles) => string[]> = {
  'Swift syntax': checkSwiftSyntax,
  'Kotlin syntax and style': checkKotlinSyntax,
  'XML syntax': checkXmlSyntax,
  'Module methods match codegen': files => checkModules(files, runCodegen()),
  'Widget document keys': checkWidgetDocumentKeys,
  'Widget document values': checkWidgetDocumentValues,
  'Store response keys': checkStoreResponseKeys,
  'Android references': checkAndroidReferences,
  'Xcode project': checkXcodeProject,
  'Values shared between languages': checkSharedValues,
};

const projectFiles = readProjectFiles();
for (const [name, check] of Object.entries(CHECKS)) {
  const problems = new Set(check(projectFiles));
  console.log(`${problems.size === 0 ? 'pass' : 'FAIL'}  ${name}`);
  for (const problem of problems) {
    console.error(`      ${problem}`);
    process.exitCode = 1;
  }
}
