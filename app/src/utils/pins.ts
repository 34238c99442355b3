import type {Pin} from '@rvt/rules';

export const pinAt = (lat: number | null, lng: number | null): Pin | null =>
  lat === null || lng === null ? null : {lat, lng};
