import { DEMO_MENU } from '@/dev/demo/menu';
import { describeChanges } from '@/lib/menu/describe';
import { testFormSchema, toTestForm } from '@/lib/menu/test-form';

const parse = typed =>
  testFormSchema.safeParse({ ...toTestForm(null), name: 'Zinc', code: 'zn', mrp: '900', ...typed });

test('saving an untouched form changes nothing', () => {
  const changes = DEMO_MENU.flatMap(test =>
    describeChanges(test, testFormSchema.parse(toTestForm(test)))
  );
  expect(changes).toEqual([]);
});

test('fields are read as people type them', () => {
  const typed = { mrp: 'Rs. 1,450/-', turnaroundHours: '2-3 days', aliases: ' Zn \n\n1,25 D\nZn' };
  expect(parse(typed).data).toMatchObject({
    code: 'ZN',
    mrp: 1450,
    turnaroundHours: 72,
    aliases: ['Zn', '1,25 D'],
    active: true,
  });
});

test.each([
  ['mrp', '-50'],
  ['mrp', ''],
  ['mrp', 'call'],
  ['name', '  '],
  ['turnaroundHours', '6'],
  ['turnaroundHours', '6 hours on Monday'],
  ['cutOff', '2'],
  ['cutOff', 'Tue 2 pm'],
  ['aliases', 'x'.repeat(121)],
])('a bad %s is refused at its field', (field, text) => {
  expect(parse({ [field]: text }).error.issues.map(issue => issue.path)).toEqual([[field]]);
});
