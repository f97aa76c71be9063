import { createListPlace } from '@/components/lists/list-place';

const rows = (...ids) => ({ data: ids.map(id => ({ id })) });

/** A list whose own offset is 68, and which gains a first row once `before` has happened to it. */
function gainsRow(before) {
  const list = {
    getAbsoluteLastScrollOffset: () => 68,
    getFirstVisibleIndex: () => 0,
    prepareForLayoutAnimationRender: jest.fn(),
  };
  const onCount = jest.fn();
  const place = createListPlace(onCount);
  place.attach(list as never);
  place.update(rows('b', 'c'));
  before(place);
  place.update(rows('a', 'b', 'c'));
  return {
    followsOldRow: list.prepareForLayoutAnimationRender.mock.calls.length === 0,
    offered: onCount.mock.lastCall[0],
  };
}

test('a list whose header has grown is still at its top, and shows a new row', () => {
  expect(gainsRow(() => {})).toEqual({ followsOldRow: false, offered: 0 });
});

test('a list that was scrolled as far keeps its place, and offers the new row', () => {
  const scroll = place => place.onScroll({ nativeEvent: { contentOffset: { y: 68 } } });
  expect(gainsRow(scroll)).toEqual({ followsOldRow: true, offered: 1 });
});
