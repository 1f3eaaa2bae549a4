import {shortenComplexName, shortenLineName, shortenProjectTitle} from './mapLabels';

describe('shortenProjectTitle', () => {
  it.each([
    ['새솔초등학교 신설', '새솔초'],
    ['한들중학교 이전', '한들중 이전'],
    ['강변 수변공원 조성사업', '강변 수변공원'],
    ['가온제1일반산업단지(누리경제자유구역)[재생사업지구]', '가온제1산단'],
    ['가온 도시첨단(2)산업단지', '가온 도시첨단(2)산단'],
    ['나루1(솔빛,한들 아파트) 재건축', '나루1 재건축'],
    ['솔빛아파트 재건축 정비사업', '솔빛 재건축'],
  ])('shortens %s to %s', (title, expected) => {
    expect(shortenProjectTitle(title)).toBe(expected);
  });

  it.each(['온누리병원 증축', '나루공원 재조성', '나루동 초등학교', '(미정)'])(
    'keeps %s as it is',
    title => {
      expect(shortenProjectTitle(title)).toBe(title);
    },
  );
});

describe('shortenComplexName', () => {
  it('omits a trailing 아파트', () => {
    expect(shortenComplexName('나루마을 아파트')).toBe('나루마을');
  });

  it('keeps a name that would become empty', () => {
    expect(shortenComplexName('아파트')).toBe('아파트');
  });
});

describe('shortenLineName', () => {
  it.each([
    ['한빛선 (7호선 연장)', '한빛선'],
    ['누리고속도로 솔빛-한들', '누리고속도로'],
  ])('shortens %s to %s', (name, expected) => {
    expect(shortenLineName(name)).toBe(expected);
  });
});
