import { Segmented } from '@/components/ui/Segmented';
import { usePlainReports } from '@/hooks/reports/useReports';

const OPTIONS = [
  { value: false, label: 'With letterhead' },
  { value: true, label: 'Plain' },
];

export function LetterheadToggle() {
  const [plain, setPlain] = usePlainReports();
  return (
    <Segmented label="Copy of the report" options={OPTIONS} value={plain} onChange={setPlain} />
  );
}
