import { correctionFormSchema } from '@/lib/desk/correction-form';
import { registrationFormSchema } from '@/lib/desk/registration-form';

const at = clock => new Date(`2026-03-20T${clock}`).getTime();

beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(at('16:00')));
afterAll(() => jest.restoreAllMocks());

describe.each([
  ['registering', registrationFormSchema],
  ['correcting', correctionFormSchema],
])('%s at 4 pm', (_, schema) => {
  const read = clock => schema.shape.collectedAt.safeParse({ day: at('00:00'), clock });

  it.each(['2:30', '230', '3'])('asks which %s is meant', clock => {
    expect(read(clock).error.issues).toMatchObject([{ message: 'Add am or pm.' }]);
  });

  it.each([
    ['2:30 pm', '14:30'],
    ['2:30 am', '02:30'],
    ['02:30', '02:30'],
    ['14:30', '14:30'],
    ['12:10', '12:10'],
    ['8:05', '08:05'],
  ])('reads %s as %s', (clock, moment) => expect(read(clock).data).toBe(at(moment)));
});
