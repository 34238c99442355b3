/** The fields that a phone may write, for each entity and operation. */
import Joi from 'joi';
import {byEntity, ENTITIES, writableFields, type Entity, type NamedField, type Op} from '../entities/index.ts';
import * as kinds from '../entities/kinds.ts';

/** A pin is one field: both halves come together, as numbers or as nulls. */
function withWholePin(schema: Joi.ObjectSchema, fields: NamedField[]): Joi.ObjectSchema {
  const [lat, lng] = ['latitude', 'longitude'].map(half => fields.find(({kind}) => kind === half)?.name);
  if (!lat || !lng) {
    return schema;
  }
  return schema.custom((value: Record<string, unknown>, helpers) =>
    typeof value[lat] === typeof value[lng]
      ? value
      : helpers.error('pin', {field: typeof value[lat] === 'number' ? lng : lat}),
  );
}

function schemaOf(entity: Entity, op: Op): Joi.ObjectSchema {
  const fields = op === 'delete' ? [] : writableFields(entity, op);
  const keys = fields.map(({name, schema, initial}) => [
    name,
    op === 'create' && initial === undefined ? schema!.required() : schema,
  ]);
  return withWholePin(Joi.object(Object.fromEntries(keys)), fields);
}

/** An operation that is absent here is one that no phone may ask for. */
export const FIELD_SCHEMAS = byEntity<Partial<Record<Op, Joi.ObjectSchema>>>(entity =>
  Object.fromEntries(ENTITIES[entity].ops.map(op => [op, schemaOf(entity, op)])),
);

export const returnVisitFields = FIELD_SCHEMAS.returnVisit.update!;
export const visitFields = FIELD_SCHEMAS.visit.update!;
export const userFields = FIELD_SCHEMAS.user.update!;
export const noteFields = FIELD_SCHEMAS.interventionNote.update!;
export const timeRanges = kinds.timeRanges.schema;
