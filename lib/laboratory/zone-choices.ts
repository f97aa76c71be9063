import { uniq } from 'es-toolkit/array/uniq';

import { searchWords } from '@/lib/text';

import { isKnownZone, namesOfZone } from './time-zone';

/** Hermes cannot list the zones that it knows. Any other is found by its full name. */
const COUNTRIES: Record<string, string> = {
  'Asia/Kolkata': 'India',
  'Asia/Dhaka': 'Bangladesh',
  'Asia/Thimphu': 'Bhutan',
  'Indian/Maldives': 'Maldives',
  'Asia/Kathmandu': 'Nepal',
  'Asia/Karachi': 'Pakistan',
  'Asia/Colombo': 'Sri Lanka',
  'Australia/Perth': 'Australia',
  'Australia/Sydney': 'Australia',
  'America/Toronto': 'Canada',
  'Africa/Cairo': 'Egypt',
  'Europe/Berlin': 'Germany',
  'Asia/Jakarta': 'Indonesia',
  'Africa/Nairobi': 'Kenya',
  'Asia/Kuala_Lumpur': 'Malaysia',
  'Asia/Yangon': 'Myanmar',
  'Africa/Lagos': 'Nigeria',
  'Asia/Muscat': 'Oman',
  'Asia/Manila': 'Philippines',
  'Asia/Qatar': 'Qatar',
  'Asia/Riyadh': 'Saudi Arabia',
  'Asia/Singapore': 'Singapore',
  'Africa/Johannesburg': 'South Africa',
  'Asia/Bangkok': 'Thailand',
  'Asia/Dubai': 'United Arab Emirates',
  'Europe/London': 'United Kingdom',
  'America/Chicago': 'United States',
  'America/Denver': 'United States',
  'America/Los_Angeles': 'United States',
  'America/New_York': 'United States',
  'Asia/Ho_Chi_Minh': 'Vietnam',
};

/** "India (Kolkata)" */
export function zoneLabel(zone: string): string {
  const place = zone.replace(/.*\//, '').replace(/_/g, ' ');
  const country = COUNTRIES[zone] ?? place;
  return country === place ? place : `${country} (${place})`;
}

export function ownZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return namesOfZone(timeZone)[0] ?? 'UTC';
}

const asZoneName = (typed: string) =>
  typed
    .trim()
    .replace(/ /g, '_')
    .replace(/(?:^|[/_])[a-z]/g, start => start.toUpperCase());

/** The zones that fit what is typed, with the chosen one and the phone's own first. */
export function findZones(typed: string, chosen: string): string[] {
  const fits = (zone: string) => {
    const words = searchWords(`${zoneLabel(zone)} ${zone}`);
    return searchWords(typed).every(start => words.some(word => word.startsWith(start)));
  };
  const named = namesOfZone(asZoneName(typed)).slice(0, 1).filter(isKnownZone);
  return uniq([...named, ...[chosen, ownZone(), ...Object.keys(COUNTRIES)].filter(fits)]);
}
