export interface Language {
  /** As it calls itself. */
  name: string;
  load: () => Promise<object>;
}

/** What the phone decides, whichever language the app speaks. */
export interface Region {
  /** Two letters, such as `BR`. */
  code: string;
  uses24HourClock: boolean;
}
