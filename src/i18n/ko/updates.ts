export const updates = {
  subtitle: '최근 30일 동안 바뀐 사업',
  filter: {all: '전체', favorites: '즐겨찾기', home: '우리 집 3 km'},
  homeRegion: '우리 동네',
  projectCount: '{{count}}건',
  /** A dayjs format. */
  datePattern: 'M월 D일',
  unseen: '새 소식',
  favorite: '즐겨찾는 사업',
  offline: '소식을 보려면 인터넷 연결이 필요해요',
  empty: '최근 30일 동안 바뀐 사업이 없어요',
  emptyHint: {
    all: '단계나 일정이 바뀌면 여기에 모아 드려요.',
    favorites: '즐겨찾는 사업과 노선만 살펴봤어요.',
    home: '우리 집 반경 3 km만 살펴봤어요.',
  },
  noFavorites: '즐겨찾는 사업이 아직 없어요',
  noFavoritesHint: '사업이나 노선에서 하트를 누르면\n그 소식만 모아 볼 수 있어요.',
  noHomeHint: '반경 3 km 안에서 바뀐 사업만\n모아 볼 수 있어요.',
  setHome: '우리 집 설정하기',
  showAll: '전체 소식 보기',
  openMap: '지도 둘러보기',
};
