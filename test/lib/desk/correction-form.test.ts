import { correctionFormSchema, correctionOf, keepTyped } from '@/lib/desk/correction-form';
import { describeEdit, editsBetween } from '@/lib/samples/edit-details';
import { newSample } from '@/test/support/sample';

test("a colleague's correction fills the fields that the agent has not touched", () => {
  const opened = { ...correctionOf(newSample()), testCodes: ['LIP', 'A1C'] };
  const typed = { ...opened, patientAge: '43', testCodes: ['LIP', 'CBC'] };
  const saved = {
    ...opened,
    patientAge: '35',
    patientName: 'Meera Rao',
    testCodes: ['LIP', 'A1C', 'TSH'],
  };
  expect(keepTyped(opened, typed, saved)).toEqual({
    ...saved,
    patientAge: '43',
    testCodes: ['LIP', 'TSH', 'CBC'],
  });
});

test('a sample that is years old can still be corrected', () => {
  const old = { ...newSample(), testCodes: ['LIP'], collectedAt: +new Date(2020, 0, 9, 8, 5) };
  expect(correctionFormSchema.parse(correctionOf(old)).collectedAt).toBe(old.collectedAt);
});

test.each([
  ['+919876543210', '+91 98765 43210'],
  ['9876543210/9123456789', '9876543210/9123456789'],
])('the stored mobile %s opens as %s', (patientMobile, shown) => {
  expect(correctionOf({ ...newSample(), patientMobile }).patientMobile).toBe(shown);
});

test("a corrected time reads in the phone's own zone", () => {
  const [before, after] = [8, 20].map(hour => ({
    ...newSample(),
    collectedAt: +new Date(2027, 0, 9, hour, 5),
  }));
  expect(describeEdit(editsBetween(before, after)[0], after.collectedAt)).toBe(
    'Today, 8:05 pm (was Today, 8:05 am)'
  );
});
