import {buildFavorite, buildHome} from '@test/factories';

/** A home and one favorite of each kind from the sample set, and one removed favorite. */
export const SAMPLE_USER_DATA = {
  home: buildHome({complexId: 'naru-maeul', lat: 37.5122, lng: 127.0832}),
  favorites: [
    buildFavorite({refId: 'riverside-park', title: '강변 수변공원 조성', subtype: 'park'}),
    buildFavorite({kind: 'line', refId: 'hanbit-line', title: '한빛선', subtype: 'rail'}),
    buildFavorite({kind: 'complex', refId: 'hosu-park', title: '호수파크', subtype: null}),
    buildFavorite({
      kind: 'region',
      refId: '4145000000',
      title: '하남시',
      regionLabel: '경기도',
      subtype: null,
    }),
    buildFavorite({refId: 'withdrawn', title: '다솜도서관 건립', isRemoved: true}),
  ],
};
