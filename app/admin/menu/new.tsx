import { TestForm } from '@/components/menu/TestForm';

export default function NewTest() {
  return <TestForm editing={null} />;
}
