import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

// Prebuild and its plugins write to these, so they are copied.
const COPIED_PATHS = ['app.json', 'package.json', 'index.tsx', 'modules', 'plugins', 'targets'];
const LINKED_PATHS = ['assets', 'node_modules'];

/** A temporary copy of the project in which prebuild has generated ios/ and android/. */
export interface GeneratedProject {
  directory: string;
  /** `relativePath` is relative to `directory`, as in "ios/Sorrel/Info.plist". */
  readFile(relativePath: string): string;
  hasFile(relativePath: string): boolean;
  /** Runs an executable of node_modules/.bin in `directory`, and returns its standard output. */
  runTool(name: string, args: string[]): string;
}

/** Maps the description of each check to a function that throws if the check fails. */
export type ProjectChecks = Record<string, (project: GeneratedProject) => void | Promise<void>>;

/** Runs `task` on a fresh prebuild. The work tree, including any ios/ and android/ in it, stays unchanged. */
export async function withGeneratedProject(task: (project: GeneratedProject) => Promise<void>): Promise<void> {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sorrel-prebuild-'));
  try {
    copyProjectInputs(directory);
    const project = createProjectHandle(directory);
    project.runTool('expo', ['prebuild', '--clean', '--no-install']);
    await task(project);
  } finally {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}

function copyProjectInputs(directory: string): void {
  for (const relativePath of COPIED_PATHS) {
    fs.cpSync(path.join(PROJECT_ROOT, relativePath), path.join(directory, relativePath), { recursive: true });
  }
  for (const relativePath of LINKED_PATHS) {
    fs.symlinkSync(path.join(PROJECT_ROOT, relativePath), path.join(directory, relativePath), 'junction');
  }
}

function createProjectHandle(directory: string): GeneratedProject {
  return {
    directory,
    readFile: (relativePath) => fs.readFileSync(path.join(directory, relativePath), 'utf8'),
    hasFile: (relativePath) => fs.existsSync(path.join(directory, relativePath)),
    runTool: (name, args) =>
      execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
        cwd: directory,
        encoding: 'utf8',
        stdio: 'pipe',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
      }),
  };
}
