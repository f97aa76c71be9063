import { FilterTabs } from '@/components/lists/FilterTabs';
import { partName } from '@/lib/reports/part-names';
import type { ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

interface Props {
  sample: Sample;
  parts: ReportPart[];
  onScreen: ReportPart;
  onChange(part: ReportPart): void;
}

/** Switches between the PDFs of a report. Nothing, where there is only one. */
export function PartTabs({ sample, parts, onScreen, onChange }: Props) {
  if (parts.length < 2) return null;
  const options = parts.map(part => ({
    value: part,
    label: `${partName(sample, part, 1)}${part.preliminary ? ' (preliminary)' : ''}`,
  }));
  return <FilterTabs options={options} value={onScreen} onChange={onChange} />;
}
