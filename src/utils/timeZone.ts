/** Returns the IANA name of the phone's time zone, such as "Europe/London". */
export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
