/** Reads the app's own JSON export, by the same declarations that wrote it. */
import {check, writableFields, type NamedField} from '@rvt/rules';
import {t} from '../../i18n';
import {VERSION} from '../export/ownFormat';
import {eachPaced} from '../pacer';
import {readInstant} from './instants';
import {extrasIn, listIn, textIn, type Json} from './json';
import {Refusal} from './refusal';
import type {Extra, Found, FoundPerson, FoundVisit, Problem, RvFields, Setting, VisitFields} from './types';

type Report = (cause: string) => void;

/** Takes the declared fields whose values are valid. Texts are fitted later. All else goes on in the notes. */
function split(row: Json, declared: Map<string, NamedField>, report: Report): {fields: Json; extras: Extra[]} {
  const [fields, others]: [Json, Json] = [{}, {}];
  for (const [name, value] of Object.entries(row)) {
    const field = declared.get(name);
    if (field?.kind === 'text') {
      fields[name] = value === null ? undefined : textIn(value);
    } else if (field && (value === field.initial || check(field.schema!, value).problems.length === 0)) {
      fields[name] = value;
    } else if (value !== null && value !== '') {
      others[name] = value;
      if (field) {
        report(t('files.problem.value', {label: name, text: textIn(value)}));
      }
    }
  }
  return {fields, extras: extrasIn(others)};
}

const declaredFor = (entity: 'returnVisit' | 'visit'): Map<string, NamedField> =>
  new Map(writableFields(entity, 'update').map(field => [field.name, field]));

export async function readOwnExport(data: Json, {partnerIds}: Setting): Promise<Found> {
  if (data.version !== VERSION) {
    throw new Refusal(Number(data.version) > VERSION ? 'newer' : 'brokenJson');
  }
  const [ofRv, ofVisit] = [declaredFor('returnVisit'), declaredFor('visit')];
  const people: FoundPerson[] = [];
  const problems: Problem[] = [];

  await eachPaced(listIn(data.returnVisits), ({id, createdAt, nextVisitOwed, visits, ...row}) => {
    const report: Report = cause => void problems.push({name: textIn(row.alias), cause});
    const {fields, extras} = split(row, ofRv, report);
    const {lat, lng, ...unpinned} = fields;
    const halfPin = typeof lat !== typeof lng;
    if (halfPin) {
      extras.push(...extrasIn({lat, lng}));
    }
    const found: FoundVisit[] = [];
    for (const {id: _id, createdAt: loggedAt, publisherName, partnerName, partnerId, isIntroduction, ...rest} of listIn(
      visits,
    )) {
      const visit = split(rest, ofVisit, report);
      // The server takes as a partner only a fellow member, and as an introduction only one that hands a record over.
      const partner = partnerIds.has(textIn(partnerId)) ? textIn(partnerId) : null;
      if (publisherName || partnerName || isIntroduction) {
        visit.extras.push(
          ...extrasIn({
            [t('files.written.by')]: publisherName,
            [t('rv.field.partnerId')]: partner ? null : partnerName,
            [t('files.written.isIntroduction')]: isIntroduction === true ? t('sheet.yes') : null,
          }),
        );
      }
      if (visit.fields.visitedAt) {
        found.push({
          fields: {outcome: 'met', ...visit.fields, partnerId: partner} as VisitFields,
          extras: visit.extras,
          createdAt: readInstant(loggedAt)?.toISOString(),
        });
      } else {
        report(t('files.problem.undated'));
        extras.push(...extrasIn(visit.fields), ...visit.extras);
      }
    }
    people.push({
      id: textIn(id) || undefined,
      fields: (halfPin ? unpinned : fields) as RvFields,
      extras,
      createdAt: readInstant(createdAt)?.toISOString(),
      stillOwed: nextVisitOwed === true,
      visits: found,
    });
  });
  return {people, problems};
}
