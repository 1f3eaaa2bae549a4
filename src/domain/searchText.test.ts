import {createMatchPattern, prepareSearchText} from './searchText';

describe('prepareSearchText', () => {
  it.each([
    ['예시로 99, 101동 1203호', '예시로 99'],
    ['나루마을101동1203호', '나루마을'],
    ['나루마을 101동 1203', '나루마을'],
    ['나루마을 5동', '나루마을'],
    ['예시로 99 101-1203호', '예시로 99'],
    ['나루빌라 가동 B102호', '나루빌라'],
    ['나루동 12-3 3층 301호', '나루동 12-3'],
  ])('removes the unit number from %s', (input, expected) => {
    expect(prepareSearchText(input)).toBe(expected);
  });

  it.each(['잠실3동', '상계10동 666', '9호선 4단계', '나루동 12번지 3호', '예시로 123 동아아파트'])(
    'keeps %s',
    input => {
      expect(prepareSearchText(input)).toBe(input);
    },
  );

  it('composes decomposed Hangul', () => {
    expect(prepareSearchText('래미안'.normalize('NFD'))).toBe('래미안');
  });
});

describe('createMatchPattern', () => {
  it.each([
    ['래미안', '래미안'],
    ['ㄹㅁㅇ', '래미안'],
    ['래미아', '래미안'],
    ['램', '래미'],
    ['나루래미안', '나루 래미안'],
    ['나루역', '나루'],
    ['래미안아파트', '래미안'],
    ['(a', '(A'],
  ])('finds %s as %s', (searchText, expected) => {
    const [, match, ...rest] = '나루 래미안(A)'.split(createMatchPattern(searchText));

    expect([match, rest.length]).toEqual([expected, 1]);
  });
});
