export const complex = {
  completionYear: '{{year}}년 준공',
  households: '세대수',
  explainHint: '뜻을 설명해 드려요',
  siteArea: '단지의 땅 넓이',
  floorAreaRatio: {
    name: '용적률',
    explanation:
      '땅 넓이에 비해 건물을 얼마나 많이 지었는지 나타내요. 숫자가 클수록 같은 땅에 더 높거나 빽빽하게 지은 단지예요.',
    measuredArea: '지상 모든 층의 바닥 넓이',
  },
  coverageRatio: {
    name: '건폐율',
    explanation:
      '위에서 내려다봤을 때 건물이 땅을 얼마나 덮는지 나타내요. 숫자가 작을수록 건물 사이의 빈 땅이 넓어요.',
    measuredArea: '건물이 덮은 넓이',
  },
  missingRatio: '이 단지의 값은 아직 등록되지 않았어요.',
  nearbyProjects: '주변 개발사업 {{count}}',
  radiusCaption: '반경 3 km · 직선거리',
  location: '위치',
  districtProjects: '{{region}} 사업 보기',
  home: {
    current: '우리 집으로 설정됨',
    unsetTitle: '우리 집 설정을 해제할까요?',
    unsetMessage: '언제든 다시 설정할 수 있어요.',
    unset: '해제하기',
    unsetDone: '우리 집 설정을 해제했어요',
  },
};
