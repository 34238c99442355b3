/** Text lengths count Unicode code points, as PostgreSQL does. */
export const TEXT_LIMITS = {
  alias: 40,
  locationText: 200,
  area: 60,
  contact: 60,
  notes: 2000,
  topic: 200,
  displayName: 60,
  groupName: 60,
  message: 500,
  email: 254,
} as const;

export const LIMITS = {
  bodyBytes: 10 * 1024 * 1024,
  changesPerBatch: 2_000,
  /** As server/schema/features/room.sql counts them. */
  bytesPerUser: 100 * 1024 * 1024,
  returnVisitsPerUser: 10_000,
  visitsPerReturnVisit: 5_000,
  notesPerReturnVisit: 500,
  /** From one person: transfers, and likewise invitations. */
  sentPerReturnVisit: 5_000,
  timeRanges: 168,
  languagesPerUser: 20,
  areasPerGroup: 200,
  transfersAtOnce: 500,
  /** In one request. The server keeps more, so a phone's marks never push out each other. */
  seenCards: 200,
  loanDays: 365,
} as const;
