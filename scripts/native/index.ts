import { APP_CHECKS } from './checks/appChecks';
import { PRIVACY_CHECKS } from './checks/privacyChecks';
import { SERVICE_CHECKS } from './checks/serviceChecks';
import { SYNTAX_CHECKS } from './checks/syntaxChecks';
import { WIDGET_CHECKS } from './checks/widgetChecks';
import { type GeneratedProject, type ProjectChecks, withGeneratedProject } from './generatedProject';

const CHECKS: ProjectChecks = {
  ...APP_CHECKS,
  ...PRIVACY_CHECKS,
  ...SERVICE_CHECKS,
  ...WIDGET_CHECKS,
  ...SYNTAX_CHECKS,
};

async function runChecks(project: GeneratedProject): Promise<void> {
  for (const [description, runCheck] of Object.entries(CHECKS)) {
    try {
      await runCheck(project);
      console.log(`pass  ${description}`);
    } catch (error) {
      console.error(`FAIL  ${description}\n${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    }
  }
}

withGeneratedProject(runChecks).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
