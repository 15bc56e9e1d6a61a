/** How far back one period type has been downloaded, as `yyyy-MM-dd`. */
export interface Reach {
  /** Periods that start on or after this day are on the phone. `null` until the first slice. */
  from: string | null;
  wanted: string;
}

/** Some units and data sets that are downloaded, and kept up to date, together. */
export interface Area {
  id: number;
  units: string[];
  /** A fingerprint of each data set's elements: a data set that changes is downloaded afresh. */
  dataSets: Record<string, string>;
  /** By period type. */
  reach: Record<string, Reach>;
  /** The server's time, in milliseconds, up to which every change has been taken in. */
  cursor: number | null;
  /** Of the last list of completions, which is always fetched whole: removals leave no trace. */
  etag?: string;
  /** How many times requests have been halved since one timed out. */
  strain: number;
}

/** Which of the server's values and completions the phone holds. */
export interface Coverage {
  /** The tops of the part of the tree to keep offline, once a user with many units has chosen. */
  scope: string[] | null;
  areas: Area[];
}
