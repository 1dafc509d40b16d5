import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { listPaths, type ProjectFiles } from './projectFiles';

const SWIFT_PARSER_DIRECTORY = 'dev/checks/native/swiftParser';

/** The part of tree-sitter's node that is used. Its types are installed only with the parser. */
interface SyntaxNode {
  hasError: boolean;
  startPosition: { row: number };
  children: SyntaxNode[];
}

function runLinter(command: string, commandArguments: string[]): string[] {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, { encoding: 'utf8' });
  if (error) {
    return [`Could not run ${command} (${error.message}). docs/native.md says how to install it.`];
  }
  return status === 0 ? [] : [(stdout || stderr).trim()];
}

export function checkKotlinSyntax(files: ProjectFiles): string[] {
  return runLinter('ktlint', ['--relative', ...listPaths(files, /\.kt$/)]);
}

export function checkXmlSyntax(files: ProjectFiles): string[] {
  const paths = listPaths(files, /\.(xml|plist|entitlements|xcprivacy|xcscheme)$/);
  return runLinter('xmllint', ['--noout', '--nonet', ...paths]);
}

function findInnermostError(node: SyntaxNode): SyntaxNode {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findInnermostError(child) : node;
}

export function checkSwiftSyntax(files: ProjectFiles): string[] {
  if (!existsSync(join(SWIFT_PARSER_DIRECTORY, 'node_modules'))) {
    return [
      `The Swift parser is not installed. Run: npm ci --ignore-scripts --prefix ${SWIFT_PARSER_DIRECTORY}`,
    ];
  }
  const requireFromParser = createRequire(join(process.cwd(), SWIFT_PARSER_DIRECTORY, 'package.json'));
  const Parser = requireFromParser('tree-sitter');
  const parser = new Parser();
  parser.setLanguage(requireFromParser('tree-sitter-swift'));

  return listPaths(files, /\.swift$/).flatMap(path => {
    const root: SyntaxNode = parser.parse(files.get(path)).rootNode;
    return root.hasError ? [`${path}:${findInnermostError(root).startPosition.row + 1} does not parse`] : [];
  });
}
