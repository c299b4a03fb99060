import type {z} from 'zod';
import {applicantSchema} from '../records/applicant';
import {applicationSchema} from '../records/application';
import {appointmentSchema, reassignmentSchema} from '../records/appointment';
import {deletionRequestSchema} from '../records/deletionRequest';
import {formTemplateSchema} from '../records/formTemplate';
import {institutionSchema} from '../records/institution';
import {metricDefinitionSchema} from '../records/metricDefinition';
import {noteSchema} from '../records/note';
import {productSchema} from '../records/product';
import {shiftSchema} from '../records/shift';
import {ROLES, teamSchema, userSchema, type Role} from '../records/user';

const entity = <Schema extends z.ZodType>(
  schema: Schema,
  writers: readonly Role[] = [],
) => ({schema, writers});

/** Every record that syncs, parents first, with the roles that may send it. */
export const ENTITIES = {
  institution: entity(institutionSchema),
  product: entity(productSchema, ['admin']),
  formTemplate: entity(formTemplateSchema, ['admin']),
  metricDefinition: entity(metricDefinitionSchema, ['admin']),
  team: entity(teamSchema),
  user: entity(userSchema),
  applicant: entity(applicantSchema, ['agent', 'supervisor']),
  application: entity(applicationSchema, ['agent']),
  appointment: entity(appointmentSchema, ['agent', 'supervisor']),
  reassignment: entity(reassignmentSchema, ['supervisor']),
  note: entity(noteSchema, ['agent', 'supervisor']),
  shift: entity(shiftSchema, ['agent']),
  deletionRequest: entity(deletionRequestSchema, ROLES),
};

export type Entity = keyof typeof ENTITIES;
export type RecordOf<E extends Entity> = z.infer<
  (typeof ENTITIES)[E]['schema']
>;
export type AnyRecord = RecordOf<Entity>;

export const ENTITY_NAMES = Object.keys(ENTITIES) as [Entity, ...Entity[]];

export const isEntity = (name: string): name is Entity =>
  (ENTITY_NAMES as string[]).includes(name);

export const parentsFirst = (a: {entity: Entity}, b: {entity: Entity}) =>
  ENTITY_NAMES.indexOf(a.entity) - ENTITY_NAMES.indexOf(b.entity);

/** How long finished work stays on phones. */
export const DAYS_ON_PHONE = 90;
