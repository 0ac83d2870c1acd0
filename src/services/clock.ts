export interface Clock {
  now(): number;
  /** The IANA name of the zone that the phone is in at present. */
  timeZone(): string;
  uses24Hours(): boolean;
}
