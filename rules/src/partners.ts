import {engineOrder, type NameOrder} from './nameOrder.ts';
import type {Partner} from './protocol.ts';

const WEIGHTS = {distance: 0.4, overlap: 0.4, language: 0.2};
const TOO_FAR_KM = 15;
const UNKNOWN = 0.5;

/** All that the database discloses about a member's private pin and availability. */
export interface PartnerFit {
  userId: string;
  displayName: string;
  /** Null when either pin is missing. */
  distanceKm: number | null;
  /** The share of the RV's best times that the member is free; null when the RV has none. */
  overlap: number | null;
  sharesLanguage: boolean;
  availabilityKnown: boolean;
}

function scored({userId, displayName, availabilityKnown, ...fit}: PartnerFit): Partner {
  const parts = {
    distance: fit.distanceKm === null ? UNKNOWN : Math.max(0, 1 - fit.distanceKm / TOO_FAR_KM),
    overlap: fit.overlap ?? UNKNOWN,
    language: Number(fit.sharesLanguage),
  };
  const score = WEIGHTS.distance * parts.distance + WEIGHTS.overlap * parts.overlap + WEIGHTS.language * parts.language;
  return {userId, displayName, score, parts, availabilityKnown};
}

export const bestPartnersFirst = (partners: readonly Partner[], compareNames: NameOrder = engineOrder): Partner[] =>
  [...partners].sort(
    (a, b) =>
      Number(b.availabilityKnown) - Number(a.availabilityKnown) ||
      b.score - a.score ||
      compareNames(a.displayName, b.displayName) ||
      a.userId.localeCompare(b.userId),
  );

export const rankPartners = (fits: readonly PartnerFit[]): Partner[] => bestPartnersFirst(fits.map(scored));
