import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import type { GeneratedProject, ProjectChecks } from '../generatedProject';
import { createSyntaxChecker, type NativeLanguage } from '../syntaxErrors';

const SOURCE_DIRECTORIES = ['modules', 'targets'];
const INVALID_SOURCE = 'class Broken { (( }';

export const SYNTAX_CHECKS: ProjectChecks = {
  'every Swift file parses': (project) => assertSourcesParse(project, 'swift', '.swift'),
  'every Kotlin file parses': (project) => assertSourcesParse(project, 'kotlin', '.kt'),
};

async function assertSourcesParse(project: GeneratedProject, language: NativeLanguage, extension: string) {
  const listErrorLines = await createSyntaxChecker(language);
  assert.notDeepEqual(listErrorLines(INVALID_SOURCE), [], `The ${language} parser accepts INVALID_SOURCE.`);

  const sourcePaths = listSourcePaths(project, extension);
  assert.ok(sourcePaths.length > 0, `No ${extension} file is under ${SOURCE_DIRECTORIES.join(' or ')}.`);

  const errorLocations = sourcePaths.flatMap((sourcePath) =>
    listErrorLines(project.readFile(sourcePath)).map((line) => `${sourcePath}:${line}`),
  );
  assert.ok(errorLocations.length === 0, `Syntax errors at:\n${errorLocations.join('\n')}`);
}

function listSourcePaths(project: GeneratedProject, extension: string): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    fs
      .readdirSync(path.join(project.directory, directory), { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => relativePath.endsWith(extension) && !relativePath.includes('.build'))
      .map((relativePath) => path.join(directory, relativePath)),
  );
}
