/** Someone else's work that the app carries, and the licence that must go with it. */
export interface Credit {
  work: string;
  detail: string;
  licenceName: string;
  licenceText: string;
}
