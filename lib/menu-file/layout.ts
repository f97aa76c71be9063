import type { Layout } from '@/lib/tables';

export type MenuField =
  | 'code'
  | 'name'
  | 'mrp'
  | 'sampleType'
  | 'turnaround'
  | 'aliases'
  | 'tube'
  | 'preparation'
  | 'active';

const TEST = '(test|investigation|product|item|service|parameter|assay|profile|package)s?';
const TUBE = /\b(tubes?|vials?|containers?|vacutainers?)\b/;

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
      /\b(description|particulars)\b/,
    ],
    except: /\b(short|other|old|alternat\w+)\b/,
  },
  mrp: {
    label: 'MRP',
    required: true,
    headings: [
      /^(new|revised|current) mrp\b/,
      /\bm ?r ?p\b|\bmax(imum)? retail\b/,
      /\b(patient|retail|list|public|walk ?in) (price|rate|charge|fee)s?\b|\bb2c\b/,
      /^(new|revised|current) (price|rate)\b/,
      /\b(test)?(price|rate)s?\b/,
      /\b(cost|charge|fee|amount|amt|tariff)s?\b|^(rs|inr|rupees)$/,
    ],
    // What a client pays the laboratory must never be quoted to a patient.
    except:
      /\b(b ?2 ?b|l ?2 ?l|lab to lab|client|trade|net|dealer|franchisee?|partner|wholesale|transfer|purchase|offer|special|discount(ed)?|margin|cghs|old|previous|cost price)\b/,
  },
  sampleType: {
    label: 'Sample type',
    headings: [
      /^(sample|specimen) ?types?\b|^type of (sample|specimen)/,
      /\b(sample|specimen)s?\b/,
      // Many lists name only the tube, which then says what to draw.
      TUBE,
    ],
    except: /^(sample|specimen) (volume|quantity|qty|temp\w*|stability|storage|report|id|no)\b/,
  },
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
  tube: { label: 'Tube', headings: [TUBE] },
  preparation: {
    label: 'Preparation',
    headings: [/\bprep(aration)?s?\b/, /\binstructions?\b|\bpre ?(test|requisites?)\b/],
  },
  active: { label: 'Active', headings: [/^(is )?(active|enabled)\b/] },
};
