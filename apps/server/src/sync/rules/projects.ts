import { FREE_PROJECT_LIMIT, type Project } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import { listLoggedProjectIds, recordProjectCreation } from '../../backup/accountLog';
import { Rejection } from '../rejection';
import { projects } from '../schema';
import type { CreateRule, RuleContext } from './createRule';

/**
 * Enforces the free plan's limit. A project that the account log lists was accepted once and lost
 * in a restore, so it is accepted again even if the plan has lapsed since.
 */
export async function loadProjectRule({
  transaction,
  batch,
  accountLogDirectory,
}: RuleContext): Promise<CreateRule<Project>> {
  const { user } = batch;
  const storedProjects = await transaction
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.userId, user.id));
  const loggedIds = new Set(await listLoggedProjectIds(accountLogDirectory, user.id));
  const acceptedIds: string[] = [];

  function countLiveProjects(): number {
    const ids = [...storedProjects.map((project) => project.id), ...acceptedIds];
    return ids.filter((id) => !batch.tombstones.projects.has(id)).length;
  }

  return {
    acceptRow(project) {
      const isLimited = user.plan === 'free' && !loggedIds.has(project.id);
      if (isLimited && countLiveProjects() >= FREE_PROJECT_LIMIT) {
        const message = `plan free allows ${FREE_PROJECT_LIMIT} projects`;
        return new Rejection('project_limit_exceeded', message);
      }
      acceptedIds.push(project.id);
      return project;
    },
    async finish() {
      for (const id of acceptedIds) await recordProjectCreation(accountLogDirectory, user.id, id);
    },
  };
}
