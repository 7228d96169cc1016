import { dropDatabase } from '@ekraah/dev/database/provisioning';
import { createTemplateDatabase } from './databases';

export default async function provideTemplateDatabase(project) {
  const templateUrl = await createTemplateDatabase();
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
