/** The parts of a write function that follow from an entity's typed fields. See server/schema/base/crossing.sql. */
import {columnOf, ENTITIES, ENTITY_NAMES, typedFields, type Entity} from '@rvt/rules';

export const keepsCrossed = (entity: Entity): boolean => typedFields(entity).length > 0;

/** The last three arguments of `app.crossed_after` and `app.is_news`. */
function typedIn(entity: Entity, row: string): string {
  const texts = typedFields(entity).map(({name}) => `['${name}', '${columnOf(name)}', ${row}.${columnOf(name)}]`);
  return `${row}.stamps, ${row}.crossed, ARRAY[\n        ${texts.join(',\n        ')}\n      ]::text[]`;
}

/** One more assignment for the update. A change that names no text, such as a tap, calls nothing. */
export function keptText(entity: Entity): string {
  const columns = typedFields(entity).map(({name}) => columnOf(name));
  const assignment = `,
    crossed = CASE WHEN change.fields ?| '{${columns.join()}}' OR change.saw IS NOT NULL
      THEN app.crossed_after(change, ${typedIn(entity, 'stored')})
      ELSE stored.crossed END`;
  return keepsCrossed(entity) ? assignment : '';
}

/** Sets `stale` ahead of a delete. Whoever deletes a record has seen it made. `DELETE /rvs/:id` has no stamp. */
export function staleCheck(entity: Entity, isNamed: string): string {
  const isNews = (its: Entity, row: string): string => `app.is_news(change, made, ${row}.id, ${typedIn(its, row)})`;
  const under = ENTITY_NAMES.filter(child => keepsCrossed(child) && 'rvId' in ENTITIES[child].fields).map(
    child =>
      `EXISTS (SELECT FROM ${ENTITIES[child].table} child WHERE rv_id = stored.id AND ${isNews(child, 'child')})`,
  );
  const news = [
    isNews(entity, 'stored'),
    ...(entity === 'returnVisit' ? [...under, 'app.is_asked_about_since(stored.id, made)'] : []),
  ];
  return `SELECT bool_or(
      ${news.join('\n      OR ')}
    ) INTO stale
    FROM ${ENTITIES[entity].table} stored, app.each(changes) change, greatest(change.stamp, stored.created_at) made
    WHERE ${isNamed} AND change.stamp IS NOT NULL;
    `;
}
