/**
 * The words of a spreadsheet. Import knows each list in the app's language and in English, whatever the case or
 * accents. Commas part a list, and a list holds what people write, so it need not be a translation of this one.
 */
export const sheet = {
  /** As Export writes them, and as Import offers them. No two may be the same. */
  heading: {
    alias: 'Name',
    surname: 'Surname',
    locationText: 'Address',
    area: 'Area',
    contact: 'Phone',
    language: 'Language',
    interest: 'Interest',
    progressStage: 'Progress',
    bestTimes: 'Best times',
    nextVisitAt: 'Next visit',
    nextTopic: 'Next topic',
    notes: 'Notes',
    pin: 'Map pin',
    lat: 'Latitude',
    lng: 'Longitude',
    archived: 'Archived',
    createdAt: 'Added',
    lastVisitAt: 'Last visit',
    visitedAt: 'Visit date',
    outcome: 'Outcome',
    topic: 'Topic',
    isStudy: 'Study',
    visitNotes: 'Visit notes',
    company: 'Visit made by or with',
    id: 'Record ID',
  },
  otherHeadings: {
    alias:
      'first name, given name, forename, full name, alias, first name or alias, nickname, householder, householder name, person, contact name, student, who, return visit, rv',
    surname: 'last name, family name',
    locationText:
      'address or description, location, location text, description, where, street, street address, home address, address line, road, house, house number, house no, apartment, apt, flat, unit, city, town, state, county, zip, zip code, postcode, postal code, country',
    area: 'territory, territory number, territory no, terr, terr no, neighbourhood, neighborhood, district',
    contact:
      'phone number, phone no, telephone, telephone number, tel, tel no, mobile, mobile number, mobile phone, cell, cell phone, home phone, contact, contact number, whatsapp',
    language: 'lang, speaks',
    interest: 'interest level, level of interest, level, priority',
    progressStage: 'stage, progress stage',
    bestTimes: 'best time, best times to call, best time to call, best day, availability',
    nextVisitAt:
      'next visit date, next visit at, next call, next date, next, follow up, follow up date, return date, appointment',
    nextTopic: 'topic for next time, to talk about next time, next time, next question, follow up topic',
    notes: 'note, comments, comment, remarks, details, info',
    pin: 'pin, coordinates, gps, lat lng, lat long',
    lat: 'lat',
    lng: 'lng, lon, long',
    archived: 'archive',
    createdAt: 'date added, added on, created, created at, created on',
    lastVisitAt:
      'last visited, last visit date, last visit at, date of last visit, last call, last contact, last met, first visit, first call, first met, date met, visit',
    visitedAt: 'date, date of visit, date of the visit, date visited, visited, visited at, visited on',
    outcome: 'result, visit outcome',
    topic:
      'topic or publication, last topic, subject, discussed, talked about, what you talked about, what we talked about, scripture, publication, placement, literature',
    isStudy: 'bible study, is study',
    visitNotes: 'visit note, notes on this visit, conversation',
    company: 'partner, companion',
    id: '',
  },
  /** Besides the app's own word for each. */
  outcome: {
    met: 'home, at home, spoke, talked, visited, yes',
    not_home: 'not at home, nh, nah, no answer, nobody home, no one home, away, out, absent',
    declined: 'not interested, refused',
  },
  stage: {
    initial: 'initial call, first call, new',
    interested: 'return visit',
    regular_discussion: 'regular, discussion',
    study_offered: 'offered',
    bible_study: 'study, studying',
  },
  yes: 'Yes',
  otherYes: 'y, true, x, ✓, ✔',
  no: 'no, n, false',
  /** What people write where there is no date or choice. */
  nothing: 'n/a, na, none, null, never, unknown, tbd, tbc, any, any time',
  /** At the start of a last row that sums up the others. */
  total: 'total, totals, grand total, sum, count',
  /** Words inside a date or a time that add nothing to it. */
  filler: 'of, the, at, on, and, from, st, nd, rd, th',
  after: 'after, from',
  until: 'to, until',
  weekdays: 'weekdays, weekday',
  weekend: 'weekends, weekend',
  dayPart: {morning: 'mornings, am', afternoon: 'afternoons, pm', evening: 'evenings'},
} as const;
