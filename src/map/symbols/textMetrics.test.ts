import {truncateText} from './textMetrics';

it('keeps a name that fits', () => {
  expect(truncateText('가람5단지 재건축', 'caption')).toBe('가람5단지 재건축');
});

it('ends a long name with an ellipsis and no space before it', () => {
  expect(truncateText('온누리병원 증축 및 주차장 복합화', 'caption', 70)).toBe('온누리병원…');
});
