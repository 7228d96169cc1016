import { REPOSITORY_DIRECTORY, runNpm } from './installation';

export default async function buildRelease() {
  await runNpm(REPOSITORY_DIRECTORY, ['run', 'build']);
}
