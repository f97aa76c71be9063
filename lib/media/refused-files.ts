import type { ContentType } from './content-type';

interface Explanation {
  is: string;
  /** How to make a file that chat takes. */
  instead?: string;
}

const AS_WORKBOOK = 'Open it in Excel and save it as an Excel Workbook (.xlsx) or as CSV.';
const AS_DOCUMENT = 'Open it in Word and save it as a Word Document (.docx) or a PDF.';
const AS_OFFICE = 'Open it and export it as a PDF, Word or Excel file.';
const PRINTED = 'Open it and print it to a PDF.';
const UNPACKED = 'Unpack it and send the files inside.';

const KINDS: Partial<Record<ContentType, Explanation>> = {
  jpg: { is: 'a picture' },
  png: { is: 'a picture' },
  picture: { is: 'a picture of another format', instead: 'Save it as a JPEG or PNG.' },
  zip: { is: 'a ZIP archive', instead: UNPACKED },
  archive: { is: 'an archive', instead: UNPACKED },
  program: { is: 'a program' },
  recording: { is: 'a sound or video recording' },
  markup: { is: 'a web page or XML file', instead: PRINTED },
  email: { is: 'an Outlook message', instead: PRINTED },
  rtf: { is: 'a Rich Text document', instead: AS_DOCUMENT },
  slides: { is: 'a PowerPoint presentation', instead: 'Open it and save it as a PDF.' },
  openDocument: { is: 'an OpenDocument file', instead: AS_OFFICE },
  iWork: { is: 'a Pages, Numbers or Keynote file', instead: AS_OFFICE },
  binaryWorkbook: { is: 'a binary Excel workbook', instead: AS_WORKBOOK },
  macros: { is: 'an Office file with macros', instead: 'Open it and save it as .xlsx or .docx.' },
};

/** What a file that was refused really is. Billing systems export web pages under Office's names. */
export function explainFile(type: ContentType | null, name: string): Explanation | undefined {
  if (type === 'markup' && /\.(xlsx?|csv)$/i.test(name)) {
    return { is: 'an HTML or XML table under a spreadsheet’s name', instead: AS_WORKBOOK };
  }
  if (type === 'markup' && /\.docx?$/i.test(name)) {
    return { is: 'a web page under a Word file’s name', instead: AS_DOCUMENT };
  }
  return type ? KINDS[type] : undefined;
}
