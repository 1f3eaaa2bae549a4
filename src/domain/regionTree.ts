import type {Region} from './types';

/** 서울, 경기 and 인천, where half of the population lives. */
const CAPITAL_AREA_CODES = ['1100000000', '4100000000', '2800000000'];

/** A city that contains districts, such as 수원시. */
export interface City {
  region: Region;
  districts: Region[];
}

export interface Province {
  region: Region;
  /** 서울 for 서울특별시. */
  shortName: string;
  cities: City[];
  /** The districts that belong to no city. */
  districts: Region[];
}

/** The code point order of Hangul syllables is their dictionary order. */
function listChildren(regions: Region[], parent: Region, level: Region['level']): Region[] {
  return regions
    .filter(region => region.parentCode === parent.code && region.level === level)
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}

/** A child's label starts with the short name, as in 경기 수원시. The label 세종시 is the exception. */
function getShortName(regions: Region[], province: Region): string {
  const child = regions.find(({parentCode}) => parentCode === province.code);
  return child ? child.label.split(' ')[0].replace(/시$/, '') : province.name;
}

/** Returns the capital area first, then the other provinces in the order of `regions`. */
function listProvinces(regions: Region[]): Region[] {
  const provinces = regions.filter(({level}) => level === 'province');
  return [
    ...CAPITAL_AREA_CODES.flatMap(code => provinces.filter(province => province.code === code)),
    ...provinces.filter(({code}) => !CAPITAL_AREA_CODES.includes(code)),
  ];
}

export function buildProvinces(regions: Region[]): Province[] {
  return listProvinces(regions).map(province => ({
    region: province,
    shortName: getShortName(regions, province),
    cities: listChildren(regions, province, 'city').map(city => ({
      region: city,
      districts: listChildren(regions, city, 'district'),
    })),
    districts: listChildren(regions, province, 'district'),
  }));
}

/** Follows `parentCode`, because the digits of a code do not imply its parent. */
export function findProvinceCode(regions: Region[], code: string | undefined): string | undefined {
  const region = regions.find(candidate => candidate.code === code);
  return region?.parentCode ? findProvinceCode(regions, region.parentCode) : region?.code;
}

/** Adds or removes `region` in a selection of at most two. A third region replaces the second. */
export function toggleComparedRegion(selection: Region[], region: Region): Region[] {
  return selection.some(({code}) => code === region.code)
    ? selection.filter(({code}) => code !== region.code)
    : [...selection.slice(0, 1), region];
}
