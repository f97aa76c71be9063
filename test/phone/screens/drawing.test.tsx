import './native-parts';

import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import Animated from 'react-native-reanimated';

import { SearchBox } from '@/components/lists/SearchField';
import { useRowsInSteps } from '@/components/lists/useRowsInSteps';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useFromNow, useNow } from '@/hooks/useNow';
import { useSearchText } from '@/hooks/useSearchText';
import { DAY, MINUTE } from '@/lib/time';

jest.useFakeTimers();
const nextTurn = () => act(() => jest.runOnlyPendingTimers());

describe('a list', () => {
  const rowsOf = (ids, updatedAt = 1) => ids.map(id => ({ id: String(id), updatedAt }));
  const open = (rows, atTop = true) =>
    renderHook(it => useRowsInSteps(it.rows, it.subject, () => atTop), { initialProps: { rows } });
  const turns = (count, look) => range(count).map(() => [look(), nextTurn()][0]);

  function filled(rows) {
    const list = open(rows);
    range(5).forEach(nextTurn);
    return list;
  }

  test('fills a few rows at a time, and ends with them all', () => {
    const rows = rowsOf(range(100));
    const { result } = open(rows);
    expect(turns(6, () => result.current.length)).toEqual([2, 5, 8, 11, 14, 100]);
    expect(result.current).toBe(rows);
  });

  test('takes a flood a few rows at a time, and drops a row that has left at once', () => {
    const { result, rerender } = filled(rowsOf(range(100)));
    const rows = [...rowsOf(range(-4, 0), 2), ...rowsOf(range(1, 5), 2), ...rowsOf(range(5, 100))];
    rerender({ rows });
    const versions = () => result.current.slice(0, 9).map(row => `${row.id}v${row.updatedAt}`);
    expect(turns(3, () => versions().join(' '))).toEqual([
      '-4v2 -3v2 1v1 2v1 3v1 4v1 5v1 6v1 7v1',
      '-4v2 -3v2 -2v2 -1v2 1v2 2v1 3v1 4v1 5v1',
      '-4v2 -3v2 -2v2 -1v2 1v2 2v2 3v2 4v2 5v1',
    ]);
    expect(result.current).toBe(rows);
  });

  test('shows the top of another subject at once, with no row of the last', () => {
    const { result, rerender } = filled(rowsOf(range(100)));
    const rows = rowsOf(range(100, 200));
    rerender({ rows, subject: 'a search' });
    expect(result.current).toEqual(rows.slice(0, 5));
    range(4).forEach(nextTurn);
    expect(result.current).toBe(rows);
  });

  test('that is scrolled is never cut short', () => {
    const { result, rerender } = open(rowsOf(range(3)), false);
    rerender({ rows: rowsOf(range(40)) });
    expect(result.current).toHaveLength(40);
  });
});

describe('as a minute passes', () => {
  beforeEach(() => jest.setSystemTime(10 * DAY));
  const pass = time => {
    jest.setSystemTime(Date.now() + time);
    return act(() => jest.advanceTimersToNextTimer());
  };

  test('rows hear of it a few at a time, and all of them do', async () => {
    const rows = range(10).map(() => renderHook(useNow).result);
    const upToDate = () => rows.filter(row => row.current === 10 * DAY + MINUTE).length;
    pass(MINUTE);
    expect(upToDate()).toBe(4);
    await act(() => jest.advanceTimersByTimeAsync(10));
    expect(upToDate()).toBe(10);
  });

  test('what goes by the day is drawn again only on the next', () => {
    const drawn = [];
    renderHook(() => drawn.push(useFromNow(now => ({ day: Math.floor(now / DAY) }))));
    pass(MINUTE);
    nextTurn();
    expect(drawn).toEqual([{ day: 10 }]);
    pass(DAY);
    expect(drawn).toEqual([{ day: 10 }, { day: 11 }]);
  });
});

describe('a search', () => {
  let queries, search;
  function Searching() {
    const [query, text] = useSearchText();
    queries.push(query);
    search = text;
    return <SearchBox label="Name" search={text} />;
  }
  const type = text => fireEvent.changeText(screen.getByLabelText('Name'), text);

  beforeEach(() => {
    queries = [];
    render(<Searching />);
  });

  test('shows each key at once, and draws its screen when the typing pauses', () => {
    ['m', 'mi', 'mira '].forEach(type);
    expect(screen.getByLabelText('Name').props.value).toBe('mira ');
    expect(queries).toEqual(['']);
    nextTurn();
    type('');
    expect(queries).toEqual(['', 'mira', '']);
  });

  test('that its screen ends does not start after all', () => {
    type('mira');
    act(() => search.set(''));
    nextTurn();
    expect(screen.getByLabelText('Name').props.value).toBe('');
    expect(queries).not.toContain('mira');
  });
});

describe('in a reused row', () => {
  test('a press that began on another test adds nothing', () => {
    const added = [];
    const add = code => (
      <IconButton icon="add" label="Add" about={code} onPress={() => added.push(code)} />
    );
    const begin = () => fireEvent(screen.getByRole('button'), 'pressIn');
    const end = () => fireEvent.press(screen.getByRole('button'));
    render(add('CBC'));
    begin();
    screen.rerender(add('ESR'));
    end();
    expect(added).toEqual([]);
    begin();
    end();
    screen.rerender(add('TFT'));
    end();
    expect(added).toEqual(['ESR', 'TFT']);
  });

  test("a chip eases from its own colour, and not from another sample's", () => {
    const eases = () => screen.UNSAFE_queryByType(Animated.View) !== null;
    render(<Chip label="Status" about="one" tone="neutral" />);
    screen.rerender(<Chip label="Status" about="one" tone="info" />);
    expect(eases()).toBe(true);
    screen.rerender(<Chip label="Status" about="two" tone="bad" />);
    expect(eases()).toBe(false);
  });
});
