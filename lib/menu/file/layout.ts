import type { Layout } from '@/lib/tables';

import { parseSchedule } from './schedule';

export type MenuField =
  | 'code'
  | 'name'
  | 'mrp'
  | 'sampleType'
  | 'runDays'
  | 'cutOff'
  | 'turnaround'
  | 'aliases'
  | 'tube'
  | 'preparation'
  | 'active';

const TEST = '(test|investigation|product|item|service|parameter|assay|profile|package)s?';
const MONEY = '(price|rate|cost|charge|fee|amount|amt|tariff)s?';
const PATIENT = '(patients?|retail|public|walk ?in)';
const NOT_MRP =
  '(b ?2 ?b|l ?2 ?l|lab to lab|client|trade|net|dealer|franchisee?|partner|wholesale|transfer|purchase|offer|special|discount(ed)?|margin|commission|cghs|old|previous|cost price)';
const OTHER_CURRENCY = '(usd|eur|gbp|aed|bdt|npr)';
/** "GST Amount" is not a test's price, but "Price with GST" is. */
const SURCHARGE = '([csi]?gst|tax|courier|urgent|emergency|extra|(home )?visit|incentive)';
/** "Lab Rate" is a trade price, but "Lab MRP" is not. */
const TRADE_BUYER =
  '(lab|laboratory|cent(re|er)|collection|[ps]?cc|ref|referr(al|er|ing)|doctor|dr|hospital|clinic|corporate|institution(al)?|agent|distributor|vendor|outsourced?|contract)s?';

export const NAMES_PATIENT_PRICE = new RegExp(`\\b(m ?r ?p|b2c|${PATIENT})\\b`);
/** For a title, where "Laboratory" or "Hospital" alone is only the name of whoever made the list. */
export const NAMES_TRADE_PRICE = new RegExp(
  `\\b(${NOT_MRP}s?|${TRADE_BUYER} ${MONEY}|(for|to) (\\w+ )?${TRADE_BUYER})\\b`
);

/** What a list of packages has under "Tests" or "Parameter": "12 included", "40", "Yes". */
const COUNT_OR_TICK =
  /^(?:yes|no|(?:[\d\s.,:+()-]|\b(?:includes?|included|covers|covered|total|up ?to|nos?)\b|(?:test|param(?:eter)?|item|analyte|marker|investigation)s?\b)+)$/i;

const areNames = (cells: string[]) =>
  cells.filter(cell => COUNT_OR_TICK.test(cell)).length <= cells.length / 2;
const holdASchedule = (cells: string[]) => cells.some(parseSchedule);

export const MENU_LAYOUT: Layout<MenuField> = {
  code: {
    label: 'Code',
    headings: [new RegExp(`^(lab )?${TEST} ?code$`), /^code$/, /\bcode\b/, /^(test ?id|sku)$/],
    except: /\b(loinc|cpt|icd|hsn|sac|pin|colou?r|dept|department|group|category|client|centre)\b/,
  },
  name: {
    label: 'Test name',
    required: true,
    headings: [
      /^(test ?names?|name of (the )?tests?)$/,
      new RegExp(`\\b${TEST} ?names?\\b|^name of (the )?${TEST}\\b`),
      /^name$/,
      /^(lab )?(tests?|investigations?)$/,
      new RegExp(`^${TEST}( ${TEST})?$`),
      new RegExp(`^(${TEST} )?title$`),
      /\b(description|particulars)\b/,
    ],
    suits: areNames,
    except: /\b(short|other|old|alternat\w+)\b/,
  },
  mrp: {
    label: 'MRP',
    required: true,
    headings: [
      /^(new|revised|current) mrp\b/,
      /\bm ?r ?p\b|\bmax(imum)? retail\b/,
      new RegExp(
        `\\b(${PATIENT}|list|selling) ${MONEY}\\b|\\b${MONEY} (to |for )?${PATIENT}\\b|\\bb2c\\b`
      ),
      /^(new|revised|current) (price|rate)\b/,
      // These say nothing of who pays, so between two of them the admin chooses.
      new RegExp(`\\b(test)?${MONEY}\\b|^(rs|inr|rupees)$`),
    ],
    // What a client pays the laboratory must never be quoted to a patient.
    except: new RegExp(
      `\\b(${NOT_MRP}|${OTHER_CURRENCY})\\b|^${SURCHARGE}\\b|^(?!.*\\b(mrp|${PATIENT})\\b).*\\b${TRADE_BUYER}\\b`
    ),
  },
  sampleType: {
    label: 'Sample type',
    headings: [
      /^(sample|specimen) ?types?\b|^type of (sample|specimen)/,
      /\b(sample|specimen)s?\b/,
    ],
    except:
      /^(sample|specimen) (volume|quantity|qty|temp\w*|stability|storage|report|cut ?off|schedule|id|no|tube|vial|container)\b/,
  },
  runDays: {
    label: 'Run days',
    headings: [
      /\b(run(ning)?|test(ing)?|process(ing)?|batch|set ?up) days?\b|\bdays? (of|performed|run)\b/,
      /\bschedule\b|\b(run|performed|processed|done|set ?up) on\b/,
      /\bfrequency\b|^days?$/,
    ],
    except: /\b(tat|turn ?around|report\w*|results?)\b/,
    suits: holdASchedule,
  },
  cutOff: { label: 'Cut-off', headings: [/\bcut ?off\b/], suits: holdASchedule },
  turnaround: {
    label: 'Turnaround',
    headings: [
      /\btat\b|\bturn ?around/,
      /\b(report(s|ed|ing)?|results?|delivery) (time|days?|hours|in|on|by|ready|delivery|availab\w+)\b/,
      /^(report(ing)?|days|hours)$/,
    ],
  },
  aliases: {
    label: 'Aliases',
    headings: [/\balias(es)?\b|\bsynonyms?\b|\bknown as\b/, /\b(other|short|alternat\w+) names?\b/],
  },
  tube: { label: 'Tube', headings: [/\b(tubes?|vials?|containers?|vacutainers?)\b/] },
  preparation: {
    label: 'Preparation',
    headings: [/\bprep(aration)?s?\b/, /\binstructions?\b|\bpre ?(test|requisites?)\b/],
  },
  active: { label: 'Active', headings: [/^(is )?(active|enabled)\b/] },
};
