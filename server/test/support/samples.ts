import {writableFields, type Entity, type NamedField} from '@rvt/rules';

const BY_KIND = {
  flag: [true, false],
  instant: ['2031-03-01T08:00:00.000Z', '2031-03-02T09:30:00.500Z'],
  wallClock: ['2026-03-01T08:15', '2026-03-02'],
  timeZone: ['Europe/London', 'Asia/Tokyo'],
  latitude: [51.5, -33.86],
  longitude: [-0.12, 151.21],
  language: ['pt-BR', 'es'],
  languages: [['en', 'es'], ['ar']],
  interest: [100, 25],
  stage: ['bible_study', 'interested'],
  outcome: ['met', 'not_home'],
  weekday: [6, 0],
  startMin: [60, 90],
  endMin: [600, 1440],
  timeRanges: [[{weekday: 0, startMin: 0, endMin: 1440}], [{weekday: 6, startMin: 480, endMin: 720}]],
};

/** Text is as long as it may be. An id comes from `ids`, by the field's name. */
function sampleOf({name, kind, limit}: NamedField, which: 0 | 1, ids) {
  if (kind === 'text') {
    const start = `${which}${name} '"\\\n李`;
    return start + '😀'.repeat(limit - start.length);
  }
  return (kind === 'id' ? ids[name] : BY_KIND[kind])[which];
}

/** A value for every field that the operation may name. The first differs from the default, and from the second. */
export const sampleFields = (entity: Entity, op: 'create' | 'update', which: 0 | 1, ids) =>
  Object.fromEntries(writableFields(entity, op).map(field => [field.name, sampleOf(field, which, ids)]));
