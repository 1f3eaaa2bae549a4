import {GRADES, STAGE_NAMES} from '@/domain/classification';
import type {Region, RegionDetail} from '@/domain/types';

import {buildRegion} from './factories';

function buildProvince(code: string, name: string): Region {
  return buildRegion({code, name, label: name, level: 'province', parentCode: null});
}

export const SONGPA = buildRegion();
export const GANGDONG = buildRegion({code: '1174000000', name: '강동구', label: '서울 강동구'});
export const HANAM = buildRegion({
  code: '4145000000',
  name: '하남시',
  label: '경기 하남시',
  parentCode: '4100000000',
});

export const REGIONS = [
  buildProvince('1100000000', '서울특별시'),
  SONGPA,
  GANGDONG,
  buildProvince('3600000000', '세종특별자치시'),
  buildRegion({code: '3611000000', name: '세종시', label: '세종시', parentCode: '3600000000'}),
  buildProvince('4100000000', '경기도'),
  buildRegion({
    code: '4111000000',
    name: '수원시',
    label: '경기 수원시',
    level: 'city',
    parentCode: '4100000000',
  }),
  buildRegion({
    code: '4111100000',
    name: '장안구',
    label: '경기 수원시 장안구',
    parentCode: '4111000000',
  }),
  HANAM,
];

export function buildRegionDetail(
  region: Region,
  overrides: Partial<RegionDetail> = {},
): RegionDetail {
  return {
    ...region,
    parentName: REGIONS.find(({code}) => code === region.parentCode)?.name ?? null,
    counts: GRADES.flatMap(grade => STAGE_NAMES.map(stage => ({grade, stage, n: 0}))),
    upcomingTargets: [],
    ...overrides,
  };
}
