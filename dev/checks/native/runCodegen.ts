import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ProjectFiles } from './projectFiles';

/** Runs React Native's codegen and returns the Java and Objective-C interfaces that it generates. */
export function runCodegen(): ProjectFiles {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'rowlight-codegen-'));
  try {
    execFileSync('npx', ['react-native', 'codegen', '--outputPath', outputDirectory], { stdio: 'pipe' });
    const paths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter(path =>
      /(Spec\.java|RowlightSpecs\.h)$/.test(path),
    );
    return new Map(paths.map(path => [path, readFileSync(join(outputDirectory, path), 'utf8')]));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
