import fc from 'fast-check';

import { canCreateProject, deleteProject, updateProject } from '../../../src';
import { projects } from '../../../src/database/schema';
import { createTestProject } from '../../factories';
import { chooseRow, defineAction, rowIndex } from './action';

export async function addProject({ model }, phone) {
  const details = { name: `project ${model.createNumber()}`, client: null };
  const id = await createTestProject(phone, details);
  model.projects.set(id, { id, ...details });
  return id;
}

export const projectActions = [
  defineAction('createProject', 2, {}, async (world, phone) => {
    if (await canCreateProject(phone.store)) await addProject(world, phone);
  }),

  defineAction(
    'editProject',
    3,
    { index: rowIndex, field: fc.constantFrom('name', 'client') },
    async ({ model }, phone, { index, field }) => {
      const project = await chooseRow(phone, projects, model.projects, index);
      if (!project) return;
      const value = model.recordEdit(phone, project, field);
      await updateProject(phone.store, project.id, { [field]: value });
    },
  ),

  defineAction('deleteProject', 1, { index: rowIndex }, async ({ model }, phone, { index }) => {
    const project = await chooseRow(phone, projects, model.projects, index);
    if (!project) return;
    model.recordDeletion(phone, project.id);
    await deleteProject(phone.store, project.id);
  }),
];
