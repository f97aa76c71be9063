import { createMenuSearch } from '@/lib/menu/search';

const menuOf = (...tests) =>
  tests.map((test, number) => ({
    code: `Z${900 + number}`,
    aliases: [],
    sampleType: '',
    mrp: 100,
    turnaroundHours: null,
    active: true,
    ...(typeof test === 'string' ? { name: test } : test),
  }));

export const searchOf = (...tests) => createMenuSearch(menuOf(...tests));

export const namesOf = hits => hits.map(hit => hit.test.name);
