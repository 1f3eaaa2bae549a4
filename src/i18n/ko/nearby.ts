export const nearby = {
  title: '내 주변',
  titleAround: '{{label}} 주변',
  radius: '반경',
  refreshPosition: '현재 위치 다시 찾기',
  usePosition: '현재 위치 기준으로 보기',
  useHome: '우리 집 기준으로 보기',
  setHome: '우리 집 설정하기',
  allow: '위치 허용하기',
  openSettings: '설정 열기',
  settingsFailed: '설정을 열지 못했어요. 휴대폰의 설정 앱에서 바꿔 주세요',
  locating: '현재 위치를 찾고 있어요',
  approximatePosition: '대략적인 위치라 거리가 몇 km 다를 수 있어요',
  settings: '설정',
  widen: '{{radiusKm}} km까지 넓혀 보기',
  browseRegions: '지역별로 찾아보기',
  emptyHint:
    '반경 {{radiusKm}} km 안에서 찾은 결과예요.\n아직 등록되지 않은 사업이 있을 수 있어요.',
  position: {
    requesting: {
      title: '위치 권한을 허용해 주세요',
      description:
        '가까운 사업을 찾을 때만 위치를 써요.\n정확한 위치는 휴대폰 밖으로 나가지 않아요.',
    },
    denied: {
      title: '위치 권한이 필요해요',
      description: '$t(nearby.position.requesting.description)',
    },
    blocked: {
      title: '위치 권한이 꺼져 있어요',
      description: '$t(nearby.position.requesting.description)',
    },
    disabled: {
      title: '위치 서비스가 꺼져 있어요',
      description: '설정에서 위치 서비스를 켜고 돌아오면\n가까운 사업을 바로 찾아 드려요.',
    },
    timeout: {
      title: '현재 위치를 찾지 못했어요',
      description: '지하나 실내는 신호가 약할 수 있어요.\n창가나 바깥에서 다시 시도해 주세요.',
    },
    outsideKorea: {
      title: '지금은 한국 밖에 있어요',
      description: '동네예정은 국내 사업만 다뤄요.\n우리 집 주변은 어디서든 볼 수 있어요.',
    },
  },
  list: {
    view: {distance: '거리순', schedule: '일정순'},
    noneListed: '등록 없음',
    subtypeLabel: '{{subtype}} {{count}}건, 가장 가까운 곳 {{distance}}',
    emptyType: '등록된 {{type}} 사업이 없어요',
  },
  schedule: {
    entryCount: '{{count}}건',
    undated: '시기 미정',
    passed: '목표 시기 지남',
    unpublished: '목표 미공개',
    suspended: '중단된 사업',
    completed: '완료된 사업',
    note: '출처가 밝힌 목표예요. 목표가 여럿인 사업은 목표마다 한 번씩 나와요.',
  },
};
