import {STAGE_NAMES, TYPE_BY_SUBTYPE} from '@/domain/classification';
import type {
  Complex,
  NearbyProject,
  Project,
  ProjectDetail,
  Region,
  Stage,
  StageName,
} from '@/domain/types';
import type {Favorite, Home} from '@/domain/userData';

export const TODAY = '2027-01-09';

const SONGPA = {regionCode: '1171000000', regionLabel: '서울 송파구'};

/** Reached stages are dated 2022-03-10 and future stages have no target, unless overridden. */
export function buildStages(
  currentStage: StageName,
  overrides: Partial<Record<StageName, Partial<Stage>>> = {},
): Stage[] {
  const currentIndex = STAGE_NAMES.indexOf(currentStage);
  return STAGE_NAMES.map((name, index) => ({
    name,
    targetDate: null,
    targetText: null,
    ...(index > currentIndex
      ? {status: 'future', actualDate: null, datePrecision: null}
      : {
          status: index === currentIndex ? 'current' : 'done',
          actualDate: '2022-03-10',
          datePrecision: 'day',
        }),
    ...overrides[name],
  }));
}

/** `type`, `stages` and `locations` follow from the other fields, unless overridden. */
export function buildProject(overrides: Partial<Project> = {}): Project {
  const {subtype = 'cultural_facility', currentStage = 'planned', precision = 'exact'} = overrides;
  const site = {
    lat: overrides.lat ?? 37.505,
    lng: overrides.lng ?? 127.11,
    radiusM: overrides.radiusM ?? (precision === 'approximate' ? 400 : null),
  };
  return {
    id: 'P-1',
    type: TYPE_BY_SUBTYPE[subtype],
    subtype,
    title: '나루도서관 건립',
    ...SONGPA,
    grade: 'B',
    precision,
    ...(precision === 'unknown'
      ? {lat: null, lng: null, radiusM: null, locations: []}
      : {...site, locations: [{...site, kind: 'site', name: null, precision, stage: null}]}),
    currentStage,
    stages: buildStages(currentStage),
    lifecycleStatus: 'active',
    lastActivityAt: '2026-10-01',
    workKind: null,
    isProvisionalName: false,
    lineId: null,
    sources: [
      {
        title: '사업 계획 고시',
        issuer: '예시 기관',
        publishedAt: '2026-10-01',
        url: 'https://example.org/notices/1',
        isDataset: false,
      },
    ],
    ...overrides,
  };
}

export function buildProjectDetail(overrides: Partial<ProjectDetail> = {}): ProjectDetail {
  return {
    address: null,
    size: null,
    facts: {
      officialKind: null,
      lengthKm: null,
      siteAreaM2: null,
      floorAreaM2: null,
      classCount: null,
      bedCount: null,
      householdCount: null,
    },
    procedureSteps: [],
    changes: [],
    ...buildProject(overrides),
  };
}

export function buildNearbyProject(
  distanceM: number,
  overrides: Partial<Project> = {},
): NearbyProject {
  const project = buildProject(overrides);
  return {project, distanceM, location: project.locations[0]};
}

export function buildComplex(overrides: Partial<Complex> = {}): Complex {
  return {
    id: 'A00000001',
    name: '나루마을 아파트',
    address: '서울특별시 송파구 예시로 99',
    ...SONGPA,
    lat: 37.51,
    lng: 127.1,
    households: 2340,
    floorAreaRatio: 276,
    coverageRatio: 16.4,
    completionYear: 2008,
    ...overrides,
  };
}

export function buildRegion(overrides: Partial<Region> = {}): Region {
  return {
    code: SONGPA.regionCode,
    name: '송파구',
    label: SONGPA.regionLabel,
    level: 'district',
    parentCode: '1100000000',
    center: {lat: 37.505, lng: 127.115},
    bbox: {west: 127.067, south: 37.466, east: 127.162, north: 37.544},
    ...overrides,
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    label: '나루마을 아파트',
    lat: 37.51,
    lng: 127.1,
    complexId: 'A00000001',
    ...SONGPA,
    ...overrides,
  };
}

export function buildFavorite({
  kind = 'project',
  refId = 'P-1',
  ...overrides
}: Partial<Favorite> = {}): Favorite {
  return {
    id: `${kind}:${refId}`,
    kind,
    refId,
    addedAt: TODAY,
    title: '나루도서관 건립',
    regionLabel: SONGPA.regionLabel,
    subtype: 'cultural_facility',
    ...overrides,
  };
}
